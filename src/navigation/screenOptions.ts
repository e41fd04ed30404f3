import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';

/** Full screen rather than an iOS page sheet, whose offset breaks keyboard avoidance. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };

/** For a screen that renders a `Sheet`, which slides in by itself. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

/** The options of every stack. Screens draw their own `Header`, which grows with the text size. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' };
}
