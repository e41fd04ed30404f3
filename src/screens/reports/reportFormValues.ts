import type { ReportDraft } from '../../store/slices/reportsSlice';

/** The photo is not a form value: the picker can return after the form has been unmounted. */
export type ReportFormValues = Pick<ReportDraft, 'themeId' | 'location' | 'note'>;

export function getFormValues({ themeId, location, note }: ReportDraft): ReportFormValues {
  return { themeId, location, note };
}
