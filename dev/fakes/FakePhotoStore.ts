import type { PhotoResult, PhotoStore } from '../../src/platform/photos';
import { MemoryBlobStore, type BlobStore } from './BlobStore';
import type { FakeDevice } from './FakeDevice';

const GREY_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AH//Z';

export function createGreyJpeg(): Promise<Blob> {
  const bytes = Uint8Array.from(atob(GREY_JPEG_BASE64), character => character.charCodeAt(0));
  return Promise.resolve(new Blob([bytes], { type: 'image/jpeg' }));
}

export class FakePhotoStore implements PhotoStore {
  constructor(
    private readonly device: FakeDevice,
    private readonly blobStore: BlobStore = new MemoryBlobStore(),
    private readonly createJpeg: () => Promise<Blob> = createGreyJpeg,
  ) {}

  async pick(): Promise<PhotoResult> {
    const status = this.device.state.photoPickerOutcome;
    if (status === 'pending') {
      return new Promise(() => {});
    }
    if (status !== 'success') {
      return { status };
    }
    const fileName = `${crypto.randomUUID()}.jpg`;
    await this.blobStore.write(fileName, await this.createJpeg());
    return { status, fileName };
  }

  getUri(fileName: string): Promise<string | null> {
    return this.blobStore.getUri(fileName);
  }

  async appendToFormData(
    formData: FormData,
    fieldName: string,
    fileName: string,
  ): Promise<boolean> {
    const blob = await this.blobStore.read(fileName);
    if (blob !== null) {
      formData.append(fieldName, blob, fileName);
    }
    return blob !== null;
  }

  listFileNames(): Promise<string[]> {
    return this.blobStore.listKeys();
  }

  delete(fileName: string): Promise<void> {
    return this.blobStore.delete(fileName);
  }
}
