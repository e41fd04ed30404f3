import { screen } from '@testing-library/react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { buildEvent, buildWarning, getTimeFromNow } from '../../../dev/testing/builders';
import {
  getButton,
  getHeading,
  pressButton,
  renderBerre,
} from '../../../dev/testing/screenActions';
import { LIGHT_TONES } from '../../theme/colors';

jest.useFakeTimers();

const NO_ALERT = 'No current alert';

function buildUpcomingWarning(overrides) {
  return buildWarning({
    validFrom: getTimeFromNow(600),
    validTo: getTimeFromNow(900),
    ...overrides,
  });
}

function getTexts(pattern) {
  return screen.getAllByText(pattern).map(node => [node.props.children].flat().join(''));
}

describe('warnings', () => {
  it('says "no data" rather than green without a bulletin', async () => {
    await renderBerre();

    expect(getHeading(NO_ALERT)).toBeOnTheScreen();
    expect(screen.getAllByText('No data')).toHaveLength(2);
  });

  it('reduces a whole green bulletin to one chip', async () => {
    const warnings = ['wind', 'thunderstorm', 'heatwave'].map(hazard =>
      buildWarning({ hazard, level: 'green' }),
    );
    await renderBerre({ snapshot: { warnings } });

    expect(screen.getByLabelText('Weather, Green level')).toBeOnTheScreen();
    expect(screen.queryByText('Strong wind')).toBeNull();
  });

  it('shows orange rain before yellow wind', async () => {
    const warnings = [buildWarning({ hazard: 'wind', level: 'yellow' }), buildWarning()];
    await renderBerre({ snapshot: { warnings } });

    expect(getTexts(/Strong wind|Rain and flooding/)).toEqual(['Rain and flooding', 'Strong wind']);
    expect(screen.queryByText(NO_ALERT)).toBeNull();
  });

  it('names the forest-fire level on its own scale', async () => {
    await renderBerre({
      snapshot: {
        warnings: [buildWarning({ kind: 'forestFire', hazard: 'forestFire', level: 'red' })],
      },
    });

    expect(getButton(/^Very high danger, 4 of 4/)).toHaveStyle({
      backgroundColor: LIGHT_TONES.red.background,
    });
  });

  it('never collapses a warning in force', async () => {
    const hazards = ['wind', 'thunderstorm', 'rainFlood', 'riverFlood', 'coastalFlood', 'snowIce'];
    await renderBerre({ snapshot: { warnings: hazards.map(hazard => buildWarning({ hazard })) } });

    expect(screen.getAllByRole('button', { name: /^Orange warning/ })).toHaveLength(hazards.length);
  });

  it('lists the two highest upcoming warnings, and the others on request', async () => {
    const warnings = [
      buildUpcomingWarning({ hazard: 'wind', level: 'yellow' }),
      buildUpcomingWarning({ hazard: 'thunderstorm', level: 'yellow' }),
      buildUpcomingWarning({ hazard: 'rainFlood', level: 'orange' }),
      buildUpcomingWarning({ hazard: 'riverFlood', level: 'red' }),
    ];
    await renderBerre({ snapshot: { warnings } });
    expect(getTexts(/^(Yellow|Orange|Red)$/)).toEqual(['Red', 'Orange']);

    await pressButton('Show 2 more');

    expect(screen.getAllByRole('button', { name: /^Upcoming/ })).toHaveLength(4);
  });
});

describe('crises and events', () => {
  it('leads a crisis with the instruction of its most severe event', async () => {
    const events = [buildEvent({ severity: 2, instruction: 'avoidArea' }), buildEvent()];
    await renderBerre({ snapshot: { crisisLevel: 'active', events } });

    expect(screen.getByText('Crisis cell activated')).toBeOnTheScreen();
    expect(getHeading('Take shelter in a building')).toBeOnTheScreen();
    expect(getButton('Moderate, Gas leak, Avoid the area')).toBeOnTheScreen();
  });

  it('never collapses an open event', async () => {
    await renderBerre({ snapshot: { events: Array.from({ length: 6 }, () => buildEvent()) } });

    expect(screen.getAllByText('Take shelter in a building')).toHaveLength(6);
  });

  it('shows a crisis that has no event yet', async () => {
    await renderBerre({ snapshot: { crisisLevel: 'active' } });

    expect(getHeading('Stay informed')).toBeOnTheScreen();
    expect(screen.queryByText(NO_ALERT)).toBeNull();
  });

  it('says when the phone is inside the event’s zone', async () => {
    const snapshot = { events: [buildEvent({ radiusMeters: 500 })] };
    await renderBerre({ snapshot, locationMode: 'foreground', position: BERRE.position });

    expect(screen.getByText('You are inside the affected zone.')).toBeOnTheScreen();
  });

  it('opens the event from "What to do"', async () => {
    await renderBerre({ snapshot: { events: [buildEvent()] } });

    await pressButton('What to do');

    expect(screen.getByText('A cloud is moving south.')).toBeOnTheScreen();
  });

  it('replaces "no alert" with a minor event, and offers no map that would be empty', async () => {
    await renderBerre({ snapshot: { events: [buildEvent({ severity: 1, instruction: null })] } });

    expect(getHeading('Gas leak')).toBeOnTheScreen();
    expect(screen.queryByText(NO_ALERT)).toBeNull();
    expect(screen.queryByLabelText('Show on the map')).toBeNull();
  });

  it('puts a red warning above a minor event', async () => {
    await renderBerre({
      snapshot: {
        events: [buildEvent({ severity: 1 })],
        warnings: [buildWarning({ level: 'red' })],
      },
    });

    expect(getTexts(/Gas leak|Rain and flooding/)).toEqual(['Rain and flooding', 'Gas leak']);
  });

  it('gives an English category and instruction, and labels French-only text', async () => {
    const events = [buildEvent({ title: { fr: 'Fuite de gaz', en: null } })];
    await renderBerre({ snapshot: { events } });

    expect(getTexts(/Extreme|Take shelter|Fuite|In French/)).toEqual([
      'Technological · Extreme',
      'Take shelter in a building',
      'Fuite de gaz',
      'In French',
    ]);
  });

  it('shows a closed event as ended, without its instruction', async () => {
    await renderBerre({ snapshot: { events: [buildEvent({ status: 'closed' })] } });

    expect(getButton(/^Gas leak, Ended/)).toBeOnTheScreen();
    expect(screen.queryByText('Take shelter in a building')).toBeNull();
  });

  it('shows a crisis cell on standby as a notice, not as an alert', async () => {
    await renderBerre({ snapshot: { crisisLevel: 'watch' } });

    expect(screen.getByText('Crisis cell on standby')).toBeOnTheScreen();
    expect(getHeading(NO_ALERT)).toBeOnTheScreen();
  });
});

describe('exercises', () => {
  const exercise = { crisisLevel: 'active', isExercise: true };

  it('never presents an exercise as a real crisis', async () => {
    await renderBerre({ snapshot: { ...exercise, events: [buildEvent({ isExercise: true })] } });

    expect(screen.getByText('Exercise in progress')).toBeOnTheScreen();
    expect(screen.queryByText('Crisis cell activated')).toBeNull();
  });

  it('shows real alerts above the exercise', async () => {
    const events = [
      buildEvent({ isExercise: true }),
      buildEvent({ severity: 3, instruction: 'evacuate' }),
    ];
    await renderBerre({ snapshot: { ...exercise, events, warnings: [buildWarning()] } });

    expect(getTexts(/Evacuate|Rain and|Exercise in/)).toEqual([
      'Evacuate the area',
      'Rain and flooding',
      'Exercise in progress',
    ]);
  });
});
