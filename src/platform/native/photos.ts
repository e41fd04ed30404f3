import type { PhotoResult, PhotoSource, PhotoStore } from '../photos';
import type { PermissionStatus } from '../types';
import type { FileDirectory } from './FileDirectory';
import type { ImagePickerResult } from './imagePicker';
import type { TemporaryFile } from './imageResizer';

interface PhotoStoreDependencies {
  directory: FileDirectory;
  requestCameraPermission: () => Promise<PermissionStatus>;
  pickImage: (source: PhotoSource) => Promise<ImagePickerResult>;
  resizeToJpeg: (uri: string) => Promise<TemporaryFile>;
}

export function createPhotoStore({
  directory,
  requestCameraPermission,
  pickImage,
  resizeToJpeg,
}: PhotoStoreDependencies): PhotoStore {
  async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
    if (source === 'camera' && (await requestCameraPermission()) !== 'granted') {
      return { status: 'permissionDenied' };
    }
    const image = await pickImage(source);
    if (image.status !== 'success') {
      return image;
    }
    const { path, name } = await resizeToJpeg(image.uri);
    await directory.importFile(path, name);
    return { status: 'success', fileName: name };
  }

  return {
    pick: source =>
      pickPhoto(source).catch((error: unknown) => {
        console.warn(`Picking a photo from the ${source} failed.`, error);
        return { status: 'failed' };
      }),
    getUri: fileName => directory.getUri(fileName),
    listFileNames: () => directory.listFileNames(),
    delete: fileName => directory.deleteFile(fileName),

    async appendToFormData(formData, fieldName, fileName) {
      const uri = await directory.getUri(fileName);
      if (uri !== null) {
        formData.append(fieldName, { uri, name: fileName, type: 'image/jpeg' });
      }
      return uri !== null;
    },
  };
}
