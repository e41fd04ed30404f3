import { Platform, type ViewProps } from 'react-native';

/**
 * For the parent of `tab` controls. iOS has no trait for `tab` or `tablist`: VoiceOver says
 * "tab, 1 of 4" for the children of a view that has the `tabbar` trait and is not flattened.
 */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
