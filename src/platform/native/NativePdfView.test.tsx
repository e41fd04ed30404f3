import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderDocument(props = {}) {
  render(
    <NativePdfView uri="file:///document.bin" accessibilityLabel="Risk document" {...props} />,
  );
  return screen.UNSAFE_getByType('Pdf');
}

test('opens the local file with certificate validation on', () => {
  expect(renderDocument().props).toMatchObject({
    source: { uri: 'file:///document.bin' },
    trustAllCerts: false,
  });
});

test.each([
  ['loadComplete', [12, '/document.bin'], 'onLoad', [12]],
  ['pageChanged', [2, 12], 'onPageChange', [2, 12]],
  ['error', [new Error('corrupt file')], 'onError', []],
])('reports the %s event', (eventName, eventArguments, propName, expectedArguments) => {
  const listener = jest.fn();

  fireEvent(renderDocument({ [propName]: listener }), eventName, ...eventArguments);

  expect(listener).toHaveBeenCalledWith(...expectedArguments);
});
