import { fireEvent, screen } from '@testing-library/react-native';
import type { Coordinates } from '../../src/services/rules/geometry';
import { applyChange } from './renderApp';

export function enterText(label: string, text: string) {
  return applyChange(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pressMap(coordinates: Coordinates) {
  return applyChange(() => fireEvent.press(screen.getByTestId('map'), coordinates));
}

export function dragPin(coordinates: Coordinates) {
  return applyChange(() => fireEvent(screen.getByTestId('map-pin'), 'dragEnd', coordinates));
}
