import { waitFor } from '@testing-library/react-native';
import {
  createReportingServer,
  getReportStatuses,
  submitReport,
} from '../../../dev/testing/reportPhone';
import { launchPhone } from '../../../dev/testing/TestPhone';
import { flushPromises } from '../../../dev/testing/time';
import { reportDeleted } from '../../store/slices/reportsSlice';

const STORAGE_KEY = 'persist:reports';

let routes, phone, storage, photos;

beforeEach(async () => {
  const reporting = createReportingServer();
  routes = reporting.routes;
  phone = await launchPhone({ server: reporting.server, isOnline: false });
  ({ storage, photos } = phone.platform);
});

afterEach(() => jest.restoreAllMocks());

const pickPhoto = () => phone.runtime.reports.photos.pickPhoto('camera');

function rejectStorageCalls(method) {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(storage, method).mockRejectedValue(new Error('Storage failure'));
}

describe('durability', () => {
  it('completes a submission only once the report is stored', async () => {
    const pendingWrites = [];
    const setItem = jest
      .spyOn(storage, 'setItem')
      .mockImplementation(() => new Promise(resolve => pendingWrites.push(resolve)));
    const onSubmitted = jest.fn();
    const submission = submitReport(phone).then(onSubmitted);
    await waitFor(() => expect(getReportStatuses(phone)).toEqual(['queued']));
    await flushPromises();
    expect(onSubmitted).not.toHaveBeenCalled();

    setItem.mockRestore();
    pendingWrites.forEach(resolve => resolve());
    await submission;

    expect(onSubmitted).toHaveBeenCalled();
  });

  it('restores the draft when the report can be neither stored nor sent', async () => {
    rejectStorageCalls('setItem');

    await expect(submitReport(phone)).rejects.toThrow('Storage failure');

    expect(phone.getState().reports).toMatchObject({ queued: [], draft: { note: 'Flooded road' } });
  });

  it('still sends a report when the storage is full', async () => {
    await phone.updateDevice({ isOnline: true });
    rejectStorageCalls('setItem');

    await submitReport(phone);

    expect(getReportStatuses(phone)).toEqual(['pending']);
  });

  it('keeps the other queued reports when one stored entry is corrupt', async () => {
    await submitReport(phone, { themeId: 'health' });
    await submitReport(phone, { note: 'intact' });
    storage.values.set(STORAGE_KEY, storage.values.get(STORAGE_KEY).replace('health', 'corrupt'));

    await phone.restart({ isOnline: true });

    expect(routes.reports).toMatchObject([{ note: 'intact' }]);
  });

  it('sends a queued report when the cached content is corrupt', async () => {
    await submitReport(phone, { note: 'intact' });
    storage.values.set('persist:content', '{"shared":');

    await phone.restart({ isOnline: true });

    expect(routes.reports).toMatchObject([{ note: 'intact' }]);
  });
});

describe('photo files', () => {
  it('uploads the photo of a report queued before a kill, then deletes the file', async () => {
    await pickPhoto();
    await submitReport(phone);

    await phone.restart({ isOnline: true });

    await waitFor(async () => expect(await photos.listFileNames()).toEqual([]));
    expect(routes.reports).toMatchObject([{ photoUrl: expect.any(String) }]);
  });

  it('sends the text of a report whose photo file is missing', async () => {
    const { fileName } = await pickPhoto();
    await submitReport(phone);
    await photos.delete(fileName);

    await phone.updateDevice({ isOnline: true });

    expect(routes.reports).toMatchObject([{ note: 'Flooded road', photoUrl: null }]);
  });

  it('deletes the photo of a deleted report', async () => {
    await pickPhoto();

    await phone.dispatch(reportDeleted(await submitReport(phone)));

    expect(await photos.listFileNames()).toEqual([]);
  });

  it('deletes on launch a file that nothing refers to', async () => {
    const { fileName } = await pickPhoto();
    await photos.pick('camera');

    await phone.restart();

    expect(await photos.listFileNames()).toEqual([fileName]);
  });

  it('keeps a file written by a picker that has not returned yet', async () => {
    const result = await photos.pick('camera');
    jest.spyOn(photos, 'pick').mockImplementation(async () => {
      await phone.updateDevice({ appState: 'background' });
      await phone.updateDevice({ appState: 'active' });
      return result;
    });

    await pickPhoto();

    expect(await photos.listFileNames()).toEqual([result.fileName]);
  });

  it('keeps the photos when the stored queue cannot be read', async () => {
    await pickPhoto();
    await submitReport(phone);
    rejectStorageCalls('getItem');

    await phone.restart();

    expect(await photos.listFileNames()).toHaveLength(1);
  });

  it('deletes every report and photo when the user erases their data', async () => {
    await phone.updateDevice({ isOnline: true });
    await submitReport(phone);
    await pickPhoto();

    await phone.runtime.eraseData();

    expect(getReportStatuses(phone)).toEqual([]);
    expect(await photos.listFileNames()).toEqual([]);
  });
});
