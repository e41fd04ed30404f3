import { createPhotoStore } from './photos';

function createStore(overrides = {}) {
  const fileNames = new Set();
  return createPhotoStore({
    directory: {
      importFile: async (_path, fileName) => fileNames.add(fileName),
      getUri: async fileName => (fileNames.has(fileName) ? `file:///photos/${fileName}` : null),
    },
    requestCameraPermission: async () => 'granted',
    pickImage: async () => ({ status: 'success', uri: 'file:///tmp/original.heic' }),
    resizeToJpeg: async () => ({ path: '/cache/resized.jpg', name: 'resized.jpg' }),
    ...overrides,
  });
}

test('uploads the resized photo from its durable directory', async () => {
  const photos = createStore();
  const formData = { append: jest.fn() };

  const { fileName } = await photos.pick('camera');
  await photos.appendToFormData(formData, 'photo', fileName);

  expect(formData.append).toHaveBeenCalledWith('photo', {
    uri: 'file:///photos/resized.jpg',
    name: 'resized.jpg',
    type: 'image/jpeg',
  });
});

test('appends nothing for a missing file', async () => {
  const formData = { append: jest.fn() };

  expect(await createStore().appendToFormData(formData, 'photo', 'missing.jpg')).toBe(false);
  expect(formData.append).not.toHaveBeenCalled();
});

test.each([
  ['camera', 'permissionDenied'],
  ['gallery', 'success'],
])('with the camera permission blocked, the %s gives %s', async (source, status) => {
  const photos = createStore({ requestCameraPermission: async () => 'blocked' });

  expect(await photos.pick(source)).toMatchObject({ status });
});

test('reports a cancellation', async () => {
  const photos = createStore({ pickImage: async () => ({ status: 'cancelled' }) });

  expect(await photos.pick('gallery')).toEqual({ status: 'cancelled' });
});

test('reports an image that cannot be decoded as failed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const photos = createStore({ resizeToJpeg: () => Promise.reject(new Error('invalid bitmap')) });

  expect(await photos.pick('gallery')).toEqual({ status: 'failed' });
});
