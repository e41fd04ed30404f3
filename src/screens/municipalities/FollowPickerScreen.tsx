import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/common';
import { MunicipalityList } from '../../components/municipalities/MunicipalityList';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { municipalityFollowed } from '../../store/slices/settingsSlice';

export function FollowPickerScreen({ navigation }: RootScreenProps<'FollowPicker'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const followedIds = useAppSelector(state => state.settings.followedMunicipalityIds);

  function followMunicipality(municipalityId: string): void {
    dispatch(municipalityFollowed(municipalityId));
    navigation.goBack();
  }

  return (
    <Sheet
      title={t('municipalities.followed.add')}
      onClose={() => navigation.goBack()}
      isFullHeight
    >
      <MunicipalityList excludedIds={followedIds} onSelect={followMunicipality} />
    </Sheet>
  );
}
