import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Municipality } from '../../api/schema';
import { useMunicipalityStatuses } from '../../hooks/useMunicipality';
import { useAppSelector } from '../../hooks/useStore';
import { joinLabels } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { searchMunicipalities } from '../../services/municipalitySearch';
import { selectMunicipalities } from '../../store/selectors';
import { spacing, useTheme } from '../../theme';
import {
  type BadgeProps,
  Divider,
  EmptyState,
  Icon,
  IconButton,
  ListRow,
  TextField,
} from '../common';
import { getCrisisBadge, getLevelBadge, isRealCrisis } from '../home/alertSummaries';

/** More rows than the tallest phone shows. */
const INITIAL_ROW_COUNT = 20;

function getStatusBadge(t: TFunction, status: Municipality): BadgeProps | undefined {
  const level = status.highestWarningLevel;
  if (!isRealCrisis(status) && level !== null && level !== 'green') {
    return getLevelBadge(t, level);
  }
  return status.crisisActive ? getCrisisBadge(t, status.isExercise) : undefined;
}

interface MunicipalityListProps {
  onSelect: (municipalityId: string) => void;
  selectedId?: string | null;
  excludedIds?: readonly string[];
  /** Shown above the rows while the search field is empty. */
  header?: ReactElement;
}

export function MunicipalityList({
  onSelect,
  selectedId,
  excludedIds = [],
  header,
}: MunicipalityListProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const statuses = useMunicipalityStatuses();
  const municipalities = useAppSelector(selectMunicipalities);
  const [query, setQuery] = useState('');
  const results = searchMunicipalities(municipalities, query).filter(
    ({ id }) => !excludedIds.includes(id),
  );

  function renderRow({ id, name }: Pick<Municipality, 'id' | 'name'>): ReactElement {
    const status = statuses[id];
    const badge = status && getStatusBadge(t, status);
    const isSelected = id === selectedId;
    return (
      <ListRow
        aria-label={joinLabels(
          localize(name),
          badge?.label,
          isSelected && t('municipalities.source.manual'),
        )}
        title={localize(name)}
        titleVariant={isSelected ? 'label' : 'bodyLarge'}
        badge={badge}
        trailing={isSelected && <Icon name="check-circle" color="primary" />}
        onPress={() => onSelect(id)}
        style={styles.row}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <TextField
          label={t('municipalities.search.label')}
          // A placeholder cannot wrap, so large text shows the label instead.
          isLabelHidden={!isLargeText}
          placeholder={isLargeText ? undefined : t('municipalities.search.label')}
          icon="magnify"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            query !== '' && (
              <IconButton
                icon="close-circle"
                color="textSecondary"
                label={t('municipalities.search.clear')}
                onPress={() => setQuery('')}
              />
            )
          }
        />
      </View>
      <FlatList
        data={results}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={INITIAL_ROW_COUNT}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={query === '' ? header : undefined}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t('municipalities.search.emptyTitle')}
            message={t('municipalities.search.emptyMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  header: { marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.xs },
});
