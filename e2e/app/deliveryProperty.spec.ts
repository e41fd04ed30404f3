import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';

import { BERRE, PELISSANNE, SALON } from '../../dev/demo/municipalities';
import { setCrisis } from '../../dev/demo/staffActions';
import { DeliverySimulation } from '../support/DeliverySimulation';
import { test } from '../support/fixtures';

const SEED = 4;
const RUN_COUNT = 12;
const MUNICIPALITIES = [BERRE, SALON, PELISSANNE];

const municipality = fc.constantFrom(...MUNICIPALITIES);
const severity = fc.integer({ min: 1, max: 4 });
const index = fc.nat(9);

/** A step is the name of a `DeliverySimulation` method, followed by its arguments. */
const createStep = (methodName, ...args) => fc.tuple(fc.constant(methodName), ...args);

const staffOrPhoneStep = fc.oneof(
  createStep('publishEvent', municipality, severity),
  createStep('publishWarning', fc.subarray(MUNICIPALITIES, { minLength: 1 }), severity),
  createStep('updateEvent', index, severity),
  createStep('endAlert', index),
  createStep('movePhone', municipality),
  createStep('setOnline', fc.boolean()),
  createStep('restartApp', fc.constantFrom('active', 'background')),
  createStep('expectAlertsInForce'),
);
const serverStep = createStep('restartServer', fc.constantFrom('SIGTERM', 'SIGKILL'));
// A server restart takes far longer than any other step.
const step = fc.oneof(
  { arbitrary: staffOrPhoneStep, weight: 19 },
  { arbitrary: serverStep, weight: 1 },
);

test('random publishes, moves, disconnects and restarts duplicate, misroute and miss no alert', async ({
  server,
  staff,
}) => {
  test.slow();
  for (const { id } of MUNICIPALITIES) {
    await setCrisis(staff, id, { level: 'active' });
  }

  const property = fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async steps => {
    const simulation = new DeliverySimulation(server, staff);
    await simulation.install();
    try {
      for (const [methodName, ...args] of steps) {
        await simulation[methodName](...args);
        // Each step is a separate system event, as on a phone. Requests stay in flight across steps.
        await setImmediate();
      }
      await simulation.expectAlertsInForce();
      simulation.expectNoDuplicate();
      simulation.expectNoWrongMunicipality();
    } finally {
      await simulation.dispose();
    }
  });

  // Shrinking would wait for the expectation timeout once per candidate.
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
