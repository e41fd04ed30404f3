import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  Header,
  IconButton,
  ListGroup,
  Notice,
  Screen,
} from '../../components/common';
import { MunicipalityStatusRow } from '../../components/municipalities/MunicipalityStatusRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { LIMITS } from '../../services/rules/limits';
import { selectFollowedMunicipalities } from '../../store/selectors';
import { municipalityUnfollowed } from '../../store/slices/settingsSlice';
import { spacing } from '../../theme';

export function FollowedMunicipalitiesScreen({
  navigation,
}: RootScreenProps<'FollowedMunicipalities'>): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const dispatch = useAppDispatch();
  const municipalities = useAppSelector(selectFollowedMunicipalities);
  const limit = LIMITS.followedMunicipalityCount;
  const isFull = municipalities.length >= limit;
  const title = t('municipalities.followed.title');
  const explanation = t('municipalities.followed.explanation', { limit });
  const addAction = {
    label: t('municipalities.followed.add'),
    onPress: () => navigation.navigate('FollowPicker'),
  };

  if (municipalities.length === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState
          icon="home-heart"
          title={t('municipalities.followed.empty')}
          message={explanation}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <Header
          title={title}
          caption={t('common.rank', { rank: municipalities.length, total: limit })}
        />
      }
      footer={!isFull && <Button icon="plus" {...addAction} />}
    >
      <ListGroup>
        {municipalities.map(({ id, name }) => (
          <View key={id} style={styles.row}>
            <View style={styles.status}>
              <MunicipalityStatusRow municipalityId={id} title={localize(name)} />
            </View>
            <IconButton
              icon="minus-circle-outline"
              color="textSecondary"
              label={t('municipalities.followed.remove', { name: localize(name) })}
              onPress={() => dispatch(municipalityUnfollowed(id))}
            />
          </View>
        ))}
      </ListGroup>
      {isFull ? (
        <Notice message={t('municipalities.followed.limitReached', { limit })} />
      ) : (
        <AppText color="textSecondary">{explanation}</AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the button's icon, rather than its touch target, with the dividers.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  status: { flex: 1 },
});
