import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Colors, type TextVariant, type ToneName, useTheme } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  /** Uses the tone's foreground instead of `color`. */
  tone?: ToneName;
  align?: 'center' | 'right';
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'overline'];

export function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones, typography } = useTheme();
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <Text
      // `typography` already includes the system's font scale.
      allowFontScaling={false}
      style={[typography[variant], { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
