import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BoundaryGeometry } from '../../api/schema';
import type { MunicipalityInfo } from '../../api/schemas/territory';
import { useAlerts } from '../../hooks/useSituation';
import { useLanguage, usePosition } from '../../hooks/useSystem';
import { localizeText } from '../../i18n/formatText';
import { useRootNavigation } from '../../navigation/routes';
import type { MapPadding, MapViewHandle } from '../../platform/map';
import { getGeometryBounds } from '../../services/rules/geometry';
import { size, spacing, useTheme } from '../../theme';
import { mapSize, maxPaddingRatio, sheetHeightRatio } from '../../theme/map';
import { BottomSheet } from '../common';
import { ExpandableSheet } from './ExpandableSheet';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { getMapMarkers, getMapSections } from './mapItems';
import { MapList } from './MapList';
import { ShelterRow } from './MapRows';
import { MapStatusCard } from './MapStatusCard';
import { createZones } from './markers';
import { ThemedMap } from './ThemedMap';

/** The space under the header, the controls, and the collapsed list or the status card. */
function useMapPadding(headerHeight: number, hasList: boolean): MapPadding {
  const { height } = useWindowDimensions();
  const { fontScale } = useTheme();
  return useMemo(() => {
    const panelHeight = hasList
      ? height * sheetHeightRatio.collapsed
      : mapSize.statusCardHeight * fontScale;
    return {
      top: Math.min(headerHeight, height * maxPaddingRatio.top),
      right: spacing.xs,
      bottom: Math.min(panelHeight + spacing.lg + size.control, height * maxPaddingRatio.bottom),
      left: spacing.xs,
    };
  }, [headerHeight, height, fontScale, hasList]);
}

interface MunicipalityMapProps {
  municipality: MunicipalityInfo;
  boundary: BoundaryGeometry;
}

export function MunicipalityMap({ municipality, boundary }: MunicipalityMapProps): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const municipalityId = municipality.id;
  const alerts = useAlerts(municipalityId);
  const position = usePosition();
  const [headerHeight, setHeaderHeight] = useState(insets.top + size.header);
  const padding = useMapPadding(headerHeight, alerts.isMapActive);
  const mapRef = useRef<MapViewHandle>(null);
  const [isListExpanded, setIsListExpanded] = useState(false);
  const [selectedShelterId, setSelectedShelterId] = useState<string | null>(null);

  const name = localizeText(municipality.name, lang);
  const bounds = useMemo(() => getGeometryBounds(boundary), [boundary]);
  const sections = useMemo(() => getMapSections(alerts, position), [alerts, position]);
  const markers = useMemo(() => getMapMarkers(t, lang, sections), [t, lang, sections]);
  const zones = useMemo(() => createZones(alerts.isMapActive ? alerts.openEvents : []), [alerts]);
  const itemsById = useMemo(
    () => new Map(sections.flatMap(section => section.data).map(item => [item.value.id, item])),
    [sections],
  );
  const selectedItem = itemsById.get(selectedShelterId ?? '');

  const openItem = useCallback(
    (id: string) => {
      const item = itemsById.get(id);
      switch (item?.type) {
        case 'event':
          return navigation.navigate('EventDetail', { municipalityId, eventId: id });
        case 'warning':
          return navigation.navigate('WarningDetail', { municipalityId, warningId: id });
        case 'report':
          return navigation.navigate('ReportDetail', { municipalityId, reportId: id });
        case 'shelter':
          mapRef.current?.centerOn(item.value);
          setIsListExpanded(false);
          return setSelectedShelterId(id);
      }
    },
    [navigation, municipalityId, itemsById],
  );

  return (
    <View style={styles.screen}>
      <View
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
      >
        <MapHeader municipalityId={municipalityId} name={name} isExercise={alerts.isExercise} />
      </View>
      {/* Screen readers order sibling views by position. This view starts below the header, so
          that the header is read first, and the map overflows it to the top of the screen. */}
      <View collapsable={false} style={styles.body}>
        <ThemedMap
          ref={mapRef}
          accessibilityLabel={t('map.label', { municipality: name })}
          bounds={bounds}
          padding={padding}
          boundary={boundary}
          markers={markers}
          zones={zones}
          userPosition={position}
          onMarkerPress={openItem}
          style={[StyleSheet.absoluteFill, { top: -headerHeight }]}
        />
        <MapControls mapRef={mapRef} bounds={bounds} canReport={alerts.reportingEnabled} />
        {alerts.isMapActive ? (
          <ExpandableSheet
            title={t('map.openEvents', { count: alerts.openEvents.length })}
            isExpanded={isListExpanded}
            onExpandedChange={setIsListExpanded}
          >
            <MapList municipalityId={municipalityId} sections={sections} onItemPress={openItem} />
          </ExpandableSheet>
        ) : (
          <MapStatusCard municipalityId={municipalityId} />
        )}
      </View>
      {selectedItem?.type === 'shelter' && (
        <BottomSheet
          isVisible
          title={t('map.shelter.title')}
          onClose={() => setSelectedShelterId(null)}
        >
          <ShelterRow value={selectedItem.value} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { zIndex: 1, pointerEvents: 'box-none' },
  body: { flex: 1 },
});
