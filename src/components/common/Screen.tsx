import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePendingAction } from '../../hooks/usePendingAction';
import { borderWidth, createStyles, spacing, useTheme } from '../../theme';

interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Zero under the tab bar, which already covers the home indicator. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Safe areas, header, footer and keyboard avoidance around a body that does not scroll. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already leaves free.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollingScreenProps extends Omit<ScreenFrameProps, 'children'> {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

function useScrollProps({ footer, onRefresh }: ScrollingScreenProps): ScrollViewProps {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, refresh] = usePendingAction(async () => onRefresh?.());
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.textSecondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

interface ScreenProps extends ScrollingScreenProps {
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen whose children scroll, inside the gutter and evenly spaced. */
export function Screen({
  header,
  footer,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const scrollProps = useScrollProps({ footer, onRefresh });
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView ref={scrollRef} {...scrollProps}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item>
  extends ScrollingScreenProps, Omit<FlatListProps<Item>, 'onRefresh'> {
  /** Replaces `ListHeaderComponent` for an element that can render nothing. */
  notice?: ReactElement;
}

/** `Screen` for a virtualized list. */
export function ListScreen<Item>({
  header,
  footer,
  onRefresh,
  notice,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps({ footer, onRefresh });
  // The header's wrapper adds a gap even when empty. The margin cancels that gap, and the trailing
  // view restores it when `notice` renders.
  const noticeProps = notice && {
    ListHeaderComponent: (
      <>
        {notice}
        <View />
      </>
    ),
    ListHeaderComponentStyle: styles.notice,
  };
  return (
    <ScreenFrame header={header} footer={footer}>
      <FlatList {...scrollProps} {...noticeProps} {...listProps} />
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  notice: { gap: spacing.md, marginBottom: -spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: borderWidth.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
