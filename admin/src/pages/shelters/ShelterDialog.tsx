import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { Shelter } from '../../../../src/api/schema';
import { LIMITS } from '../../../../src/services/rules/limits';
import { createShelter, updateShelter } from '../../api/shelters';
import { CheckboxField } from '../../components/form/ChoiceFields';
import { FormDialog } from '../../components/form/FormDialog';
import { TextField } from '../../components/form/TextField';
import {
  parsePosition,
  PositionField,
  type PositionValues,
} from '../../components/map/PositionField';
import { getBaseItem, type ItemDialogProps } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';

const MAX_ADDRESS_LENGTH = 300;

type ShelterValues = Pick<Shelter, 'name' | 'address' | 'isWheelchairAccessible'> & PositionValues;

function toShelterValues(shelter?: Shelter): ShelterValues {
  const {
    name = '',
    address = '',
    isWheelchairAccessible = false,
    lat = '',
    lng = '',
  } = shelter ?? {};
  return { name, address, isWheelchairAccessible, lat: String(lat), lng: String(lng) };
}

export function ShelterDialog({ edited, onClose }: ItemDialogProps<Shelter>): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const form = useForm({ defaultValues: toShelterValues(edited?.opened) });

  async function saveShelter(values: ShelterValues, isOverwrite: boolean): Promise<void> {
    const request = { ...values, ...parsePosition(values) };
    if (edited) {
      const { id, version } = getBaseItem(edited, isOverwrite);
      await updateShelter(id, { ...request, version });
    } else {
      await createShelter(municipality.id, request);
    }
    toast.success(t('shelters.saved'));
    onClose();
  }

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t(edited ? 'shelters.edit' : 'shelters.add')}
      description={t('shelters.formDescription')}
      latestVersion={edited && `${edited.latest.name} · ${edited.latest.address}`}
      onSubmit={saveShelter}
      onClose={onClose}
    >
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField
          name="name"
          label={t('shelters.name')}
          isRequired
          maxLength={LIMITS.titleLength}
        />
        <TextField
          name="address"
          label={t('shelters.address')}
          isRequired
          maxLength={MAX_ADDRESS_LENGTH}
        />
      </div>
      <CheckboxField name="isWheelchairAccessible" label={t('shelters.wheelchairAccess')} />
      <PositionField />
    </FormDialog>
  );
}
