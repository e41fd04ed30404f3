import type { PhotoResult, PhotoSource } from '../../platform/photos';
import { selectPhotoFileNames } from '../../store/reportSelectors';
import { reportDraftChanged } from '../../store/slices/reportsSlice';
import { logUnexpectedError } from '../logging';
import { waitForAll } from '../scheduling/concurrency';
import type { ServiceContext } from '../ServiceContext';

/** Owns the local photo files, from the picker until no draft or queued report needs them. */
export class ReportPhotos {
  private openPickerCount = 0;

  constructor(private readonly context: ServiceContext) {}

  /** Attaches the picked photo to the draft. */
  async pickPhoto(source: PhotoSource): Promise<PhotoResult> {
    const { flushStore, platform, store } = this.context;
    this.openPickerCount += 1;
    store.dispatch(reportDraftChanged({ pickerOpenedAt: Date.now() }));
    await flushStore('reports').catch(logUnexpectedError);
    const result = await platform.photos.pick(source);
    this.openPickerCount -= 1;
    store.dispatch(
      reportDraftChanged({
        pickerOpenedAt: null,
        ...(result.status === 'success' && { photoFileName: result.fileName }),
      }),
    );
    return result;
  }

  async deleteUnusedFiles(): Promise<void> {
    const { flushStore, platform, store } = this.context;
    const fileNames = await platform.photos.listFileNames();
    if (fileNames.length === 0) {
      return;
    }
    // Rejects when the stored queue could not be read, so that its photos are kept.
    await flushStore('reports');
    // An open picker writes its file before the draft refers to it.
    if (this.openPickerCount > 0) {
      return;
    }
    const usedFileNames = selectPhotoFileNames(store.getState());
    const unusedFileNames = fileNames.filter(fileName => !usedFileNames.includes(fileName));
    await waitForAll(unusedFileNames.map(fileName => platform.photos.delete(fileName)));
  }
}
