import { BERRE } from '../../../dev/demo/municipalities';
import { buildEvent, buildShelter } from '../../../dev/testing/builders';
import { filterSheltersForEvent, suggestShelters } from './shelters';

const nearShelter = buildShelter({ name: 'Stade', lat: 43.48, lng: 5.168 });
const farShelter = buildShelter({ name: 'École', lat: 43.53, lng: 5.168 });
const shelters = [farShelter, nearShelter];

it('suggests the nearest shelter first', () => {
  expect(suggestShelters(shelters, [], BERRE.position)).toEqual([nearShelter, farShelter]);
});

it('orders shelters by name without a position', () => {
  expect(suggestShelters([nearShelter, farShelter], [], null)).toEqual([farShelter, nearShelter]);
});

it.each(['full', 'closed'])('does not suggest a %s shelter', status => {
  expect(suggestShelters([buildShelter({ status })], [], null)).toEqual([]);
});

it('never suggests a shelter inside an event’s zone', () => {
  const event = buildEvent({ instruction: 'evacuate', radiusMeters: 1000 });

  expect(suggestShelters(shelters, [event], BERRE.position)).toEqual([farShelter]);
});

it('suggests none while any instruction is to shelter indoors', () => {
  const events = ['evacuate', 'shelterIndoors'].map(instruction => buildEvent({ instruction }));

  expect(suggestShelters(shelters, events, null)).toEqual([]);
});

it('does not let an exercise hide a real shelter', () => {
  const event = buildEvent({ instruction: 'shelterIndoors', isExercise: true });
  const exerciseShelter = buildShelter({ isExercise: true });

  expect(suggestShelters([farShelter, exerciseShelter], [event], null)).toEqual([farShelter]);
});

it.each([
  [{ instruction: 'evacuate' }, 2],
  [{ instruction: 'prepareToEvacuate' }, 2],
  [{ instruction: 'avoidArea' }, 0],
  [{ instruction: 'evacuate', status: 'closed' }, 0],
])('an event with %j lists %i shelters', (overrides, expectedCount) => {
  expect(filterSheltersForEvent(shelters, buildEvent(overrides))).toHaveLength(expectedCount);
});

it('does not send a real evacuation to a shelter opened for an exercise', () => {
  const event = buildEvent({ instruction: 'evacuate' });

  expect(filterSheltersForEvent([buildShelter({ isExercise: true })], event)).toEqual([]);
});

it('does not send an exercise’s evacuation to a real shelter inside its zone', () => {
  const event = buildEvent({ instruction: 'evacuate', radiusMeters: 1000, isExercise: true });

  expect(filterSheltersForEvent(shelters, event)).toEqual([farShelter]);
});
