import { FileDirectory } from './FileDirectory';
import { createFileCache } from './files';

const mockPaths = new Set();
const mockRequests = [];

function mockStartDownload(path) {
  const controls = {};
  const request = new Promise((resolve, reject) => {
    controls.sendStatus = status => resolve({ info: () => ({ status }) });
    controls.cancel = () => reject(new Error('canceled'));
  });
  mockPaths.add(path);
  mockRequests.push(controls);
  return Object.assign(request, {
    cancel: controls.cancel,
    progress(_options, listener) {
      controls.reportProgress = listener;
      return request;
    },
  });
}

jest.mock('react-native-blob-util', () => ({
  config: ({ path }) => ({ fetch: () => mockStartDownload(path) }),
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async path => mockPaths.has(path),
    unlink: async path => mockPaths.delete(path),
    mkdir: async path =>
      mockPaths.has(path) ? Promise.reject(new Error('EEXIST')) : mockPaths.add(path),
    mv: async (source, destination) => mockPaths.delete(source) && mockPaths.add(destination),
    ls: async directory => [...mockPaths].flatMap(path => path.split(`${directory}/`).slice(1)),
  },
}));

const FIRST_URL = 'https://api.example/files/1';
const SECOND_URL = 'https://api.example/files/2';

const directory = new FileDirectory('downloads');
const files = createFileCache(directory);

async function startDownload(url) {
  const result = files.download(url).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { result, ...mockRequests.at(-1) };
}

async function completeDownload(url, status = 200) {
  const { result, sendStatus } = await startDownload(url);
  sendStatus(status);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPaths.clear();
  mockRequests.length = 0;
});

test('stores a download in the documents directory', async () => {
  expect(await completeDownload(FIRST_URL)).toMatch(/^file:\/\/\/documents\/downloads\/\w+\.bin$/);
});

test('downloads a URL once for concurrent and later callers', async () => {
  const concurrentUris = await Promise.all([
    completeDownload(FIRST_URL),
    files.download(FIRST_URL),
  ]);

  const laterUri = await files.download(FIRST_URL);

  expect(concurrentUris).toEqual([laterUri, laterUri]);
  expect(mockRequests).toHaveLength(1);
});

test('does not expose an incomplete download', async () => {
  const { result, cancel } = await startDownload(FIRST_URL);

  expect(await directory.listFileNames()).toEqual([]);
  cancel();
  await result;
});

test('leaves no file after an HTTP error', async () => {
  const error = await completeDownload(FIRST_URL, 503);

  expect(error.message).toContain('503');
  expect(mockPaths.size).toBe(0);
});

test('cancels a stalled download', async () => {
  const { result } = await startDownload(FIRST_URL);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual(new Error('canceled'));
});

test('lets a slow download finish while it progresses', async () => {
  const { result, reportProgress, sendStatus } = await startDownload(FIRST_URL);

  await jest.advanceTimersByTimeAsync(20_000);
  reportProgress();
  await jest.advanceTimersByTimeAsync(20_000);
  sendStatus(200);

  expect(await result).toMatch(/^file:/);
});

test('deletes every file but the retained ones', async () => {
  const retainedUri = await completeDownload(FIRST_URL);
  await completeDownload(SECOND_URL);

  await files.deleteAllExcept([FIRST_URL]);

  expect(await directory.listFileNames()).toEqual([retainedUri.split('/').at(-1)]);
});

test('gives a private image its Authorization header, in the array form that Android needs', async () => {
  expect(await files.getAuthorizedImageSource(FIRST_URL, 'token')).toEqual([
    { uri: FIRST_URL, headers: { Authorization: 'Bearer token' } },
  ]);
});
