import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  type GestureResponderEvent,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyles, durationMs, radius, size, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DISMISS_DRAG_DISTANCE = 2 * size.touchTarget;

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function slideIntoPosition(translateY: Animated.Value, duration: number): void {
  const easing = Easing.out(Easing.cubic);
  Animated.timing(translateY, { toValue: 0, duration, easing, useNativeDriver: true }).start();
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the whole height, so that the sheet keeps its size while its list is filtered. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** The scrim and panel of a sheet. It fills a `Modal` or a transparent route. */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const duration = isMotionReduced ? 0 : durationMs.medium;
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : height));
  const dragStartYRef = useRef(0);

  useEffect(() => slideIntoPosition(translateY, duration), [translateY, duration]);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    dragStartYRef.current = nativeEvent.pageY;
  }

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(nativeEvent.pageY - dragStartYRef.current, 0);
  }

  function endDrag(event: GestureResponderEvent): void {
    if (getDragDistance(event) > DISMISS_DRAG_DISTANCE) {
      onClose();
    }
    slideIntoPosition(translateY, duration);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + spacing.md }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, isFullHeight && styles.fullHeight, { transform: [{ translateY }] }]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startDrag}
          onResponderMove={event => translateY.setValue(getDragDistance(event))}
          onResponderRelease={endDrag}
          onResponderTerminate={() => slideIntoPosition(translateY, duration)}
        >
          <SheetHandle />
          <View style={styles.header}>
            <AppText role="heading" variant={isNarrow ? 'barTitle' : 'title'} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: size.indicatorWidth,
    height: size.indicatorHeight,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1, alignSelf: 'center', paddingVertical: spacing.sm },
}));
