import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickImage } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test.each([
  ['camera', launchCamera],
  ['gallery', launchImageLibrary],
])('returns the image from the %s', async (source, launchPicker) => {
  launchPicker.mockResolvedValueOnce({ assets: [{ uri: 'file:///tmp/image.jpg' }] });

  expect(await pickImage(source)).toEqual({ status: 'success', uri: 'file:///tmp/image.jpg' });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('converts the response %j to %s', async (response, status) => {
  launchCamera.mockResolvedValueOnce(response);

  expect(await pickImage('camera')).toEqual({ status });
});
