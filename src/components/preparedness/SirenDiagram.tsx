import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, spacing, type ToneName, useTheme } from '../../theme';
import { AppText } from '../common';

export type SirenSignal = 'alert' | 'allClear' | 'test' | 'dam';

const VIEW_BOX = { width: 300, height: 40 };

function drawWave(startX: number): string {
  return `M${startX} 34${' c6 0 4 -28 10.5 -28 s4.5 28 10.5 28'.repeat(4)}`;
}

function drawBlast(index: number): string {
  return `M${14 + index * 50} 34 v-28 h20 v28`;
}

/** Pitch over time, in the units of `VIEW_BOX`. */
const SIGNAL_PATHS: Record<SirenSignal, string> = {
  alert: [4, 108, 212].map(drawWave).join(' '),
  allClear: 'M4 20 H296',
  test: drawWave(108),
  dam: [0, 1, 2, 3, 4, 5].map(drawBlast).join(' '),
};

interface SirenDiagramProps {
  signal: SirenSignal;
  tone: ToneName;
  caption: string;
}

export function SirenDiagram({ signal, tone, caption }: SirenDiagramProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.frame, { backgroundColor: background }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
          <Path
            d={SIGNAL_PATHS[signal]}
            fill="none"
            stroke={foreground}
            strokeWidth="3"
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText variant="captionStrong" tone={tone} align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.control },
  drawing: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
});
