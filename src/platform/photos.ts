export const MAX_PHOTO_DIMENSION_PIXELS = 1600;
export const MAX_PHOTO_SIZE_BYTES = 2 * 1024 * 1024;

export type PhotoSource = 'camera' | 'gallery';

export type PhotoFailure = 'permissionDenied' | 'cameraUnavailable' | 'failed';

export type PhotoResult =
  { status: 'success'; fileName: string } | { status: 'cancelled' | PhotoFailure };

/** Photos stay until they are deleted. Persist `fileName`: a URI changes when iOS updates the app. */
export interface PhotoStore {
  /** Stores the picked photo as an upright JPEG within both limits. Never rejects. */
  pick(source: PhotoSource): Promise<PhotoResult>;
  /** The URI for an `Image`, or null when the file is missing. */
  getUri(fileName: string): Promise<string | null>;
  /** Adds the photo as a multipart file. Resolves with false when the file is missing. */
  appendToFormData(formData: FormData, fieldName: string, fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  /** Succeeds when the file is already missing. */
  delete(fileName: string): Promise<void>;
}
