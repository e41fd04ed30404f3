import * as v from 'valibot';
import { notificationListSchema } from '../src/api/schemas/notifications';
import { FakePushGateway } from './FakePushGateway';
import pushScript from './pushScript.json';

function playScript(gateway) {
  const messages = [];
  gateway.onMessage(message => messages.push(v.parse(notificationListSchema, message)));
  jest.runAllTimers();
  return messages;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('emits the script as valid messages, in order', () => {
  expect(playScript(new FakePushGateway(pushScript))).toEqual(
    pushScript.map(({ message }) => message),
  );
});

test('leaves out the alerts of topics that are switched off', () => {
  const gateway = new FakePushGateway(pushScript);
  gateway.setTopics(['weather']);

  const deliveredTopics = playScript(gateway)
    .flat()
    .filter(({ kind }) => kind === 'alert')
    .flatMap(({ topics }) => topics);

  expect(new Set(deliveredTopics)).toEqual(new Set(['weather']));
});
