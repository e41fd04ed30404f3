import { mdiTrayArrowDown } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

interface ExportButtonProps {
  fileName: string;
  fetchCsv: () => Promise<Blob>;
}

/** Fetches first, because a plain link would save an error response as the file. */
export function ExportButton({ fileName, fetchCsv }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  return (
    <Button
      variant="outline"
      icon={mdiTrayArrowDown}
      isPending={isPending}
      onClick={() => runAction({ execute: async () => saveBlob(await fetchCsv(), fileName) })}
    >
      {t('common.exportCsv')}
    </Button>
  );
}
