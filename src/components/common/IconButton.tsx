import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  borderWidth,
  type Colors,
  createStyles,
  opacity,
  radius,
  shadow,
  size,
  type ToneName,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is for a button over a map or a photo. */
  variant?: 'plain' | 'outlined' | 'floating';
  color?: keyof Colors;
  tone?: ToneName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  tone,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: { backgroundColor: colors.transparent },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: borderWidth.thin,
    borderColor: colors.border,
  },
  floating: { backgroundColor: colors.surface, boxShadow: shadow.floating },
  disabled: { opacity: opacity.disabled },
}));
