import { launchCamera, launchImageLibrary, type ErrorCode } from 'react-native-image-picker';
import type { PhotoFailure, PhotoSource } from '../photos';

export type ImagePickerResult =
  { status: 'success'; uri: string } | { status: 'cancelled' | PhotoFailure };

const FAILURES: Record<ErrorCode, PhotoFailure> = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'failed',
};

/** The URI is that of a temporary file, in any format that the system decodes. */
export async function pickImage(source: PhotoSource): Promise<ImagePickerResult> {
  const { didCancel, errorCode, assets } =
    source === 'camera'
      ? await launchCamera({
          mediaType: 'photo',
          saveToPhotos: false,
          presentationStyle: 'fullScreen',
        })
      : await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const uri = assets?.[0]?.uri;
  return uri === undefined
    ? { status: FAILURES[errorCode ?? 'others'] }
    : { status: 'success', uri };
}
