import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, size, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  /** A short text at the end, as in "1 of 3". */
  caption?: string;
  /** `IconButton`s at the end. */
  actions?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onBack,
  caption,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.header, !actions && styles.withoutActions]}>
      <IconButton
        icon={leading === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.${leading}`)}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.texts}>
        {title ? (
          <AppText role="heading" variant="barTitle" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        ) : null}
        {caption ? (
          <AppText variant={isLargeText ? 'caption' : 'secondary'} style={styles.caption}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  withoutActions: { paddingRight: spacing.lg },
  texts: isLargeText
    ? { flex: 1 }
    : {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.sm,
      },
  title: { flexGrow: 1 },
  caption: { flexShrink: 0 },
}));
