import ImageResizer from '@bam.tech/react-native-image-resizer';
import { resizeToJpeg } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const TWO_MEBIBYTES = 2 * 1024 * 1024;
const URI = 'file:///tmp/image.heic';

test('scales down to a 1600 px JPEG without metadata', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({ size: 1000 });

  await resizeToJpeg(URI);

  const [uri, width, height, format, , , , keepMeta, options] =
    ImageResizer.createResizedImage.mock.lastCall;
  expect([uri, width, height, format, keepMeta]).toEqual([URI, 1600, 1600, 'JPEG', false]);
  expect(options.onlyScaleDown).toBe(true);
});

test('lowers the quality until the file is at most 2 MiB', async () => {
  ImageResizer.createResizedImage.mockImplementation(
    async (_uri, _width, _height, _format, quality) => ({ size: TWO_MEBIBYTES + quality - 60 }),
  );

  expect(await resizeToJpeg(URI)).toEqual({ size: TWO_MEBIBYTES });
});

test('rejects a photo that is too large at every quality', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({ size: TWO_MEBIBYTES + 1 });

  await expect(resizeToJpeg(URI)).rejects.toThrow(`${TWO_MEBIBYTES} bytes`);
});
