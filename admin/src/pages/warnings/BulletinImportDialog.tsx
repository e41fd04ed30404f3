import { mdiBullhorn } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { LIMITS } from '../../../../src/services/rules/limits';
import { importBulletin } from '../../api/warnings';
import { FileField } from '../../components/form/FileField';
import { ErrorNotice } from '../../components/form/SubmissionNotice';
import { Button } from '../../components/ui/Button';
import { Dialog, DialogBody, DialogFooter } from '../../components/ui/Dialog';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { validateFileSize } from '../../lib/files';
import { BulletinPreview } from './BulletinPreview';

export function BulletinImportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [file, setFile] = useState<File | null>(null);
  const dryRun = useMutation({
    mutationFn: (bulletin: File) => importBulletin(bulletin, { dryRun: true }),
  });
  const actualImport = useMutation({
    mutationFn: async (bulletin: File) => {
      await importBulletin(bulletin, { dryRun: false });
      toast.success(t('bulletins.imported'));
      onClose();
    },
  });
  const error = dryRun.error ?? actualImport.error;
  const willNotify = dryRun.data?.warnings.some(warning => warning.willNotify) ?? false;

  function selectFile(selectedFile: File): void {
    setFile(selectedFile);
    dryRun.reset();
    actualImport.reset();
    if (validateFileSize(selectedFile, LIMITS.importBytes) === undefined) {
      dryRun.mutate(selectedFile);
    }
  }

  return (
    <Dialog
      width="medium"
      title={t('bulletins.import')}
      description={t('bulletins.importDescription')}
      onClose={onClose}
    >
      <DialogBody>
        <FileField
          label={t('form.file')}
          hint={t('bulletins.fileHint')}
          accept=".json,.csv,.txt"
          fileName={file?.name}
          error={file ? validateFileSize(file, LIMITS.importBytes) : undefined}
          onSelectFile={selectFile}
        />
        {error && <ErrorNotice error={error} />}
        {dryRun.isPending && <ListSkeleton rowCount={2} />}
        {dryRun.data && <BulletinPreview result={dryRun.data} />}
      </DialogBody>
      <DialogFooter>
        <Button variant="outline" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button
          variant={willNotify ? 'danger' : 'primary'}
          icon={willNotify ? mdiBullhorn : undefined}
          isDisabled={!dryRun.isSuccess}
          isPending={actualImport.isPending}
          onClick={() => file && actualImport.mutate(file)}
        >
          {t(willNotify ? 'bulletins.confirmAndNotify' : 'bulletins.confirm')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
