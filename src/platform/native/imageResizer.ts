import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_PHOTO_DIMENSION_PIXELS, MAX_PHOTO_SIZE_BYTES } from '../photos';

const JPEG_QUALITIES = [80, 60, 40];
const ROTATION_DEGREES = 0;
/** Without metadata the pixels are turned upright, and the GPS position is dropped. */
const KEEP_METADATA = false;

export interface TemporaryFile {
  path: string;
  name: string;
}

/** Always re-encodes, because iOS can return HEIC bytes under a `.jpg` name. */
export async function resizeToJpeg(uri: string): Promise<TemporaryFile> {
  for (const quality of JPEG_QUALITIES) {
    const file = await ImageResizer.createResizedImage(
      uri,
      MAX_PHOTO_DIMENSION_PIXELS,
      MAX_PHOTO_DIMENSION_PIXELS,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      null,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    if (file.size <= MAX_PHOTO_SIZE_BYTES) {
      return file;
    }
  }
  throw new Error(`The photo exceeds ${MAX_PHOTO_SIZE_BYTES} bytes at every JPEG quality.`);
}
