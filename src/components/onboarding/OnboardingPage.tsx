import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { size, spacing, type ToneName, useTheme } from '../../theme';
import { AppText, type IconName, ListRow, Screen } from '../common';

/** Radii in a 100-unit view box. The translucent circles add up towards the centre. */
const RING_RADII = [50, 39, 28];
const MAX_ILLUSTRATION_HEIGHT_RATIO = 0.3;

interface OnboardingPageProps {
  /** Drawn at the centre of the rings. */
  emblem: ReactNode;
  title: string;
  points: { icon: IconName; iconTone: ToneName; title: string; subtitle: string }[];
  buttons: ReactNode;
}

function Illustration({ emblem }: Pick<OnboardingPageProps, 'emblem'>): ReactElement {
  const { colors } = useTheme();
  const side = Math.min(
    size.illustration,
    useWindowDimensions().height * MAX_ILLUSTRATION_HEIGHT_RATIO,
  );
  return (
    <View style={[styles.illustration, { minHeight: side }]}>
      <Svg aria-hidden width={side} height={side} viewBox="0 0 100 100" style={styles.rings}>
        {RING_RADII.map(ringRadius => (
          <Circle key={ringRadius} cx="50" cy="50" r={ringRadius} fill={colors.illustrationRing} />
        ))}
      </Svg>
      <View>{emblem}</View>
    </View>
  );
}

export function OnboardingPage({
  emblem,
  title,
  points,
  buttons,
}: OnboardingPageProps): ReactElement {
  const { isLargeText, isShort } = useTheme();
  return (
    // Under large text, a sticky footer of two buttons would fill half of the screen.
    <Screen footer={!isLargeText && buttons}>
      {!isShort && <Illustration emblem={emblem} />}
      <View style={isShort && styles.centeredTexts}>
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        {points.map(point => (
          <ListRow key={point.icon} accessible {...point} style={styles.point} />
        ))}
      </View>
      {isLargeText && buttons}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute' },
  centeredTexts: { marginVertical: 'auto' },
  title: { marginBottom: spacing.sm },
  point: { paddingVertical: spacing.sm },
});
