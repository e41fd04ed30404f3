import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyles, durationMs, radius, shadow, size, spacing } from '../../theme';
import { sheetHeightRatio } from '../../theme/map';
import { AppText, Icon, SheetHandle, Touchable } from '../common';

const MIN_DRAG_DISTANCE = spacing.sm;

interface ExpandableSheetProps {
  title: string;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** A sheet that leaves the map usable. Its header expands it on a press or a drag. */
export function ExpandableSheet({
  title,
  isExpanded,
  onExpandedChange,
  children,
}: ExpandableSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : durationMs.medium;
  const restingHeight =
    useWindowDimensions().height * sheetHeightRatio[isExpanded ? 'expanded' : 'collapsed'];
  const [height] = useState(() => new Animated.Value(restingHeight));
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isDragging) {
      Animated.timing(height, { toValue: restingHeight, duration, useNativeDriver: false }).start();
    }
  }, [isDragging, height, restingHeight, duration]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > MIN_DRAG_DISTANCE,
        onPanResponderGrant: () => setIsDragging(true),
        onPanResponderMove: (_event, { dy }) =>
          height.setValue(Math.max(size.header, restingHeight - dy)),
        onPanResponderRelease: (_event, { dy }) => {
          setIsDragging(false);
          onExpandedChange(dy < 0);
        },
        onPanResponderTerminate: () => setIsDragging(false),
      }),
    [height, restingHeight, onExpandedChange],
  );

  return (
    <Animated.View style={[styles.sheet, { height }]}>
      <View {...panHandlers} style={isDragging && styles.draggedHeader}>
        <Touchable
          aria-label={title}
          aria-expanded={isExpanded}
          accessibilityHint={t('map.expandList')}
          onPress={() => onExpandedChange(!isExpanded)}
          style={styles.header}
        >
          <SheetHandle />
          <View style={styles.titleRow}>
            <AppText variant="barTitle">{title}</AppText>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="control" />
          </View>
        </Touchable>
      </View>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
  header: { minHeight: size.touchTarget, gap: spacing.sm, paddingHorizontal: spacing.lg },
  // The end of a drag must not count as a press.
  draggedHeader: { pointerEvents: 'box-only' },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
