import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { StaleNotice } from '../alerts/StaleNotice';
import { AppText, Divider } from '../common';
import type { MapItem, MapSection } from './mapItems';
import { MapItemRow } from './MapRows';

interface MapListProps {
  municipalityId: string;
  sections: MapSection[];
  onItemPress: (id: string) => void;
}

/** Every marker as a row, so that the screen is usable without the map. */
export const MapList = memo(function MapList({
  municipalityId,
  sections,
  onItemPress,
}: MapListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionList<MapItem, MapSection>
      sections={sections}
      keyExtractor={item => item.value.id}
      renderItem={({ item }) => (
        <MapItemRow value={item} onPress={() => onItemPress(item.value.id)} />
      )}
      renderSectionHeader={({ section: { key } }) =>
        key === 'openEvents' ? null : (
          <AppText role="heading" variant="overline" style={styles.sectionHeader}>
            {t(`map.sections.${key}`)}
          </AppText>
        )
      }
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<StaleNotice municipalityId={municipalityId} />}
      ListHeaderComponentStyle={styles.listHeader}
      ListEmptyComponent={<AppText variant="secondary">{t('map.emptyList')}</AppText>}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  listHeader: { paddingTop: spacing.xs },
  sectionHeader: { marginTop: spacing.md },
});
