import { t } from 'i18next';

const BYTES_PER_MEBIBYTE = 1024 * 1024;

export const IMAGE_TYPES = ['image/jpeg', 'image/png'];

/** Returns an error message for a file that the server would refuse only after its upload. */
export function validateFileSize(file: File, maxBytes: number): string | undefined {
  return file.size > maxBytes
    ? t('form.fileTooLarge', { max: maxBytes / BYTES_PER_MEBIBYTE })
    : undefined;
}
