import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Header,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
} from '../../components/common';
import { KIT_ITEMS, selectCheckedKitItemCount } from '../../components/preparedness/kitItems';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { kitItemToggled } from '../../store/slices/settingsSlice';
import { createStyles, radius, spacing } from '../../theme';

function KitProgress(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useAppSelector(selectCheckedKitItemCount);
  const total = KIT_ITEMS.length;
  const filledStyle = count === total ? styles.complete : styles.filled;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {count === total
          ? t('preparedness.kit.complete')
          : t('preparedness.kit.progress', { count, total })}
      </AppText>
      <View aria-hidden style={styles.progress}>
        {KIT_ITEMS.map(({ id }, index) => (
          <View key={id} style={[styles.segment, index < count && filledStyle]} />
        ))}
      </View>
      <AppText variant="secondary">{t('preparedness.kit.introduction')}</AppText>
    </Card>
  );
}

export function EmergencyKitScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const checkedIds = useAppSelector(state => state.settings.checkedKitItemIds);
  return (
    <Screen header={<Header title={t('preparedness.kit.title')} />}>
      <KitProgress />
      <ListGroup>
        {KIT_ITEMS.map(({ id, icon }) => {
          const isChecked = checkedIds.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={isChecked}
              icon={icon}
              iconTone={isChecked ? 'info' : 'neutral'}
              title={t(`preparedness.kit.items.${id}.title`)}
              subtitle={t(`preparedness.kit.items.${id}.hint`)}
              trailing={
                isChecked ? (
                  <Icon name="checkbox-marked" color="primary" />
                ) : (
                  <Icon name="checkbox-blank-outline" color="control" />
                )
              }
              onPress={() => dispatch(kitItemToggled(id))}
            />
          );
        })}
      </ListGroup>
      <Notice icon="calendar-refresh-outline" message={t('preparedness.kit.reminder')} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  filled: { backgroundColor: colors.primary },
  complete: { backgroundColor: colors.success },
}));
