import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { type Colors, iconSize, type ToneName, useTheme } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

function isIconName(name: string): name is IconName {
  return name in glyphMap;
}

/** For a name that comes from the server, which this version's font may lack. */
export function parseIconName(name: string): IconName {
  return isIconName(name) ? name : 'alert-outline';
}

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: keyof Colors;
  /** Uses the tone's foreground instead of `color`. */
  tone?: ToneName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 'md', color = 'text', tone, style }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={tone ? tones[tone].foreground : colors[color]}
      style={style}
    />
  );
}
