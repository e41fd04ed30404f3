import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentMunicipality } from '../../hooks/useMunicipality';
import { joinLabels } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { size, spacing, useTheme } from '../../theme';
import { AppText, Badge, Icon, IconButton, Touchable } from '../common';
import { isLongName } from './isLongName';

const SOURCE_BADGES = {
  gps: { tone: 'info', icon: 'crosshairs-gps' },
  manual: { tone: 'neutral', icon: 'pin' },
  last: { tone: 'neutral', icon: 'history' },
} as const;

/** The header of Home, Info and Contacts. */
export function MunicipalityHeader(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { isNarrow } = useTheme();
  const navigation = useRootNavigation();
  const { municipality, source } = useCurrentMunicipality();
  const name = municipality ? localize(municipality.name) : t('municipalities.none');
  const sourceLabel = municipality && t(`municipalities.source.${source}`);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={joinLabels(name, sourceLabel, t('municipalities.change'))}
        onPress={() => navigation.navigate('MunicipalityPicker')}
        style={styles.picker}
      >
        {sourceLabel !== null && <Badge label={sourceLabel} {...SOURCE_BADGES[source]} />}
        <View style={styles.name}>
          <AppText variant={isNarrow || isLongName(name) ? 'barTitle' : 'title'}>{name}</AppText>
          <Icon name="chevron-down" color="primary" />
        </View>
      </Touchable>
      <IconButton
        icon="cog-outline"
        variant="outlined"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  picker: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center', gap: spacing.xxs },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
