import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { useRootNavigation } from '../../navigation/routes';
import { ListGroup, ListRow, Section } from '../common';
import { KIT_ITEMS, selectCheckedKitItemCount } from './kitItems';

export function PreparednessSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const count = useAppSelector(selectCheckedKitItemCount);
  return (
    <Section title={t('preparedness.title')}>
      <ListGroup>
        <ListRow
          icon="bag-personal"
          iconTone="info"
          title={t('preparedness.kit.title')}
          subtitle={t('preparedness.kit.progress', { count, total: KIT_ITEMS.length })}
          onPress={() => navigation.navigate('EmergencyKit')}
        />
        <ListRow
          icon="bullhorn"
          iconTone="info"
          title={t('preparedness.sirens.title')}
          subtitle={t('preparedness.sirens.subtitle')}
          onPress={() => navigation.navigate('Sirens')}
        />
        <ListRow
          icon="crosshairs-gps"
          iconTone="info"
          title={t('preparedness.coordinates.title')}
          subtitle={t('preparedness.coordinates.subtitle')}
          onPress={() => navigation.navigate('Coordinates')}
        />
      </ListGroup>
    </Section>
  );
}
