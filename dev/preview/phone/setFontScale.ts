import { Dimensions } from 'react-native';

/** The theme scales text by `fontScale`, which react-native-web resets to 1 on each resize. */
export function setFontScale(fontScale: number): void {
  function applyFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
