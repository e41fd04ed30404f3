import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  borderWidth,
  opacity,
  radius,
  size,
  spacing,
  type Theme,
  type Tone,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'dangerOutline' | 'success' | 'text';

interface ButtonColors extends Tone {
  border?: string;
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Replaces the variant's colours, for a button on a solid card. */
  colors?: ButtonColors;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors({ colors, tones }: Theme, variant: ButtonVariant): ButtonColors {
  const outline = { background: colors.surface, border: colors.borderStrong };
  return {
    primary: tones.primary,
    danger: tones.red,
    success: tones.confirm,
    secondary: { ...outline, foreground: colors.text },
    dangerOutline: { ...outline, foreground: colors.danger },
    text: { background: colors.transparent, foreground: colors.primary },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  colors,
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { background, foreground, border } = colors ?? getVariantColors(theme, variant);
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border ?? theme.colors.transparent },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isLoading && !theme.isLargeText && (
        <Icon name={icon} size="sm" style={{ color: foreground }} />
      )}
      <AppText variant="label" align="center" style={{ color: foreground }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: borderWidth.thin,
  },
  disabled: { opacity: opacity.disabled },
});
