import { Children, type ReactElement, type ReactNode } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { joinLabels } from '../../i18n/formatText';
import { opacity, size, spacing, type TextVariant, type ToneName, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Defaults to `label` beside a subtitle, a tile or `leading`. */
  titleVariant?: TextVariant;
  subtitle?: string;
  maxSubtitleLines?: number;
  /** Decorative, and dropped under large text to leave the title its width. */
  icon?: IconName;
  /** Draws `icon` in a tile of this tone. */
  iconTone?: ToneName;
  /** Replaces `icon`, for example with a thumbnail. */
  leading?: ReactNode;
  /** `value` and `badge` follow the title, or move below it when the row lacks room. */
  value?: string;
  badge?: BadgeProps;
  /** Defaults to a chevron when the row is pressable. Null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Shown below the subtitle. Add its text to `aria-label` when the row is pressable. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function RowIcon({ icon, tone }: { icon: IconName; tone?: ToneName }): ReactElement {
  return tone ? (
    <View style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
    </View>
  ) : (
    <Icon name={icon} color="textSecondary" />
  );
}

/** Has no horizontal padding: `ListGroup` or the enclosing sheet provides it. */
export function ListRow({
  title,
  subtitle,
  maxSubtitleLines,
  icon,
  iconTone,
  leading,
  titleVariant = subtitle || iconTone || leading ? 'label' : 'body',
  value,
  badge,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="control" />,
  isDisabled = false,
  children,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText, isNarrow } = useTheme();
  const areDetailsStacked = isLargeText || (isNarrow && Boolean(icon ?? leading));
  const details = (value !== undefined || badge !== undefined) && (
    <>
      {value !== undefined && (
        <AppText variant="secondary" style={!areDetailsStacked && styles.inlineValue}>
          {value}
        </AppText>
      )}
      {badge && <Badge {...badge} />}
    </>
  );
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <RowIcon icon={icon} tone={iconTone} />)}
      <View style={styles.texts}>
        <AppText variant={titleVariant}>{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </AppText>
        ) : null}
        {areDetailsStacked && details && <View style={styles.stackedDetails}>{details}</View>}
        {Children.toArray(children).length > 0 && <View style={styles.children}>{children}</View>}
      </View>
      {!areDetailsStacked && details}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={joinLabels(title, subtitle, value, badge?.label)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled, style]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  tile: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
  inlineValue: { maxWidth: '45%', textAlign: 'right' },
  stackedDetails: { marginTop: spacing.xs },
  children: { marginTop: spacing.sm, gap: spacing.xs },
  disabled: { opacity: opacity.disabled },
});
