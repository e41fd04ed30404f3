import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/common';
import { TAB_LIST_PROPS } from '../components/common/tabListProps';
import { borderWidth, createStyles, radius, size, spacing } from '../theme';
import type { TabParamList } from './routes';

const TABS = {
  HomeTab: { labelKey: 'home', icon: 'home' },
  Map: { labelKey: 'map', icon: 'map' },
  Info: { labelKey: 'info', icon: 'information' },
  Contacts: { labelKey: 'contacts', icon: 'phone' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabParamList];
        const label = t(`common.tabs.${labelKey}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';

        function selectTab(): void {
          // The Home stack listens to this event to return to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) {
            navigation.navigate(route.name);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <AppText variant="tab" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidth.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    top: -borderWidth.thin,
    width: size.indicatorWidth,
    height: size.indicatorHeight - borderWidth.thin,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
