import { mdiHomeGroup } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shelter } from '../../../../src/api/schema';
import { SHELTER_TONES } from '../alerts/symbols';
import { Pin } from './Markers';

export function ShelterPin({ shelter }: { shelter: Shelter }): ReactElement {
  const { t } = useTranslation();
  const text = `${shelter.name} · ${t(`vocabulary.shelterStatus.${shelter.status}`)}`;
  return (
    <Pin
      position={shelter}
      icon={mdiHomeGroup}
      tone={shelter.isExercise ? 'exercise' : SHELTER_TONES[shelter.status]}
      label={shelter.isExercise ? t('common.exerciseText', { text }) : text}
    />
  );
}
