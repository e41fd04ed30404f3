import { mdiHomeGroup, mdiWheelchairAccessibility } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shelter, ShelterStatus } from '../../../../src/api/schema';
import { isInsideZone } from '../../../../src/services/rules/geometry';
import { deleteShelter, setShelterStatus } from '../../api/shelters';
import { ExerciseBadge } from '../../components/alerts/Badges';
import { SHELTER_TONES } from '../../components/alerts/symbols';
import { Badge } from '../../components/ui/Badge';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { Notice } from '../../components/ui/Notice';
import { DeleteButton, EditButton } from '../../components/ui/RowActions';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useHasRole } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSituation } from '../../hooks/useSituation';
import { getVocabularyOptions } from '../../i18n/vocabularyOptions';

export function ShelterRow({
  shelter,
  onEdit,
}: {
  shelter: Shelter;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isEditor = useHasRole('editor');
  const { openEvents } = useSituation();
  const { runAction } = useAction();
  const { id, name } = shelter;

  function changeStatus(status: ShelterStatus): void {
    runAction({
      execute: () => setShelterStatus(id, status),
      successMessage: t('shelters.statusChanged', {
        name,
        status: t(`vocabulary.shelterStatus.${status}`).toLowerCase(),
      }),
    });
  }

  return (
    <li className="space-y-3 p-4">
      <ItemSummary
        icon={mdiHomeGroup}
        tone={SHELTER_TONES[shelter.status]}
        title={name}
        description={shelter.address}
        badges={
          <>
            {shelter.isExercise && <ExerciseBadge />}
            {shelter.isWheelchairAccessible && (
              <Badge tone="info" icon={mdiWheelchairAccessibility}>
                {t('shelters.accessible')}
              </Badge>
            )}
          </>
        }
      />
      {openEvents.some(event => isInsideZone(event, shelter)) && (
        <Notice tone="caution">{t('shelters.insideZone')}</Notice>
      )}
      <div className="flex flex-wrap items-center justify-end gap-1">
        <div className="mr-auto grow basis-56 sm:max-w-72">
          <SegmentedControl
            label={t('shelters.statusOf', { name })}
            options={getVocabularyOptions('shelterStatus').map(option => ({
              ...option,
              selectedTone: option.value === 'closed' ? undefined : SHELTER_TONES[option.value],
            }))}
            value={shelter.status}
            onChange={changeStatus}
          />
        </div>
        {isEditor && (
          <div className="flex gap-1">
            <EditButton name={name} onClick={onEdit} />
            <DeleteButton
              name={name}
              consequence={t('shelters.deleteConsequence')}
              onDelete={() => deleteShelter(id)}
            />
          </div>
        )}
      </div>
    </li>
  );
}
