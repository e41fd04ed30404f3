import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { selectCurrentMunicipalityId, selectFollowedMunicipalities } from '../../store/selectors';
import { spacing } from '../../theme';
import { Button, ListGroup, Section } from '../common';
import { MunicipalityStatusRow } from './MunicipalityStatusRow';

export function FollowedSection(): ReactElement | null {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useRootNavigation();
  const currentId = useAppSelector(selectCurrentMunicipalityId);
  const municipalities = useAppSelector(selectFollowedMunicipalities).filter(
    ({ id }) => id !== currentId,
  );

  if (municipalities.length === 0) {
    return null;
  }
  const manageButton = (
    <Button
      variant="text"
      label={t('municipalities.followed.manage')}
      aria-label={t('municipalities.followed.manageLabel')}
      onPress={() => navigation.navigate('FollowedMunicipalities')}
      style={styles.manage}
    />
  );
  return (
    <Section title={t('municipalities.followed.title')} trailing={manageButton}>
      <ListGroup>
        {municipalities.map(({ id, name }) => (
          <MunicipalityStatusRow key={id} municipalityId={id} title={localize(name)} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  manage: { marginVertical: -spacing.md, marginHorizontal: -spacing.lg },
});
