import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  borderWidth,
  createStyles,
  radius,
  shadow,
  spacing,
  type ToneName,
  useTheme,
} from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Fills the card. Give its text the same tone. */
  tone?: ToneName;
  /** False removes the padding and clips the content to the corners. */
  isPadded?: boolean;
  onPress?: () => void;
}

export function Card({
  tone,
  isPadded = true,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded ? styles.padded : styles.clipped,
    tone && { backgroundColor: tones[tone].background, borderColor: tones[tone].background },
    style,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: borderWidth.thin,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
}));
