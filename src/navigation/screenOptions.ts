import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';

/**
 * Pushed rather than presented. iOS can freeze when it dismisses a presented screen together with
 * its `BottomSheet`, and shows an alert that is opened above one as a page sheet.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};

/** For a screen that renders a `Sheet`, which slides in by itself. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

/** The options of every stack. Screens draw their own `Header`, which grows with the text size. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' };
}
