import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet, Button } from '../common';

interface DraftSheetProps {
  isVisible: boolean;
  onKeep: () => void;
  onDiscard: () => void;
  /** Also called before `onKeep` and `onDiscard`. */
  onClose: () => void;
}

/** Asks before typed text is dropped. */
export function DraftSheet({
  isVisible,
  onKeep,
  onDiscard,
  onClose,
}: DraftSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeSheet(onChoice: () => void): void {
    onClose();
    onChoice();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('reports.draft.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('reports.draft.message')}</AppText>
      <Button label={t('reports.draft.keep')} onPress={() => closeSheet(onKeep)} />
      <Button
        label={t('reports.draft.discard')}
        variant="dangerOutline"
        onPress={() => closeSheet(onDiscard)}
      />
    </BottomSheet>
  );
}
