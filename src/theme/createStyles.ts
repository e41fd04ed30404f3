import { StyleSheet } from 'react-native';
import { type Theme, useTheme } from './theme';

/** Returns a hook for the current theme's style sheet, which is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = cache.get(theme) ?? StyleSheet.create(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
