import type { RootState } from '../../store/store';
import type { IconName } from '../common';

/** The ids are stored on the phone: renaming one clears its check mark. */
export const KIT_ITEMS = [
  { id: 'water', icon: 'water' },
  { id: 'food', icon: 'food-variant' },
  { id: 'medicines', icon: 'pill' },
  { id: 'firstAid', icon: 'medical-bag' },
  { id: 'radio', icon: 'radio' },
  { id: 'torch', icon: 'flashlight' },
  { id: 'batteries', icon: 'battery-high' },
  { id: 'charger', icon: 'power-plug' },
  { id: 'clothes', icon: 'tshirt-crew' },
  { id: 'documents', icon: 'card-account-details' },
  { id: 'keys', icon: 'key-variant' },
  { id: 'cash', icon: 'cash' },
] as const satisfies { id: string; icon: IconName }[];

export function selectCheckedKitItemCount(state: RootState): number {
  return KIT_ITEMS.filter(({ id }) => state.settings.checkedKitItemIds.includes(id)).length;
}
