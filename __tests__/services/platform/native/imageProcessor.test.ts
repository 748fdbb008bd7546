import ImageResizer from '@bam.tech/react-native-image-resizer';
import { type Image, Images } from 'react-native-nitro-image';
import { imageProcessor } from '../../../../src/services/platform/native/imageProcessor';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

test('resizes to a JPEG without metadata and without enlarging', async () => {
  const output = { uri: 'file:///out.jpg', width: 1500, height: 2000 };
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockResolvedValue({ ...output, size: 400, name: 'out.jpg', path: '/out.jpg' });

  const image = await imageProcessor.resize('file:///in.jpg', { maxEdgeLength: 2000, quality: 85 });

  expect(image).toEqual({ ...output, byteCount: 400 });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    ...['file:///in.jpg', 2000, 2000, 'JPEG', 85, 0, null, false],
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('crops between two corners', async () => {
  const cropAsync = jest.fn(async () => ({ saveToTemporaryFileAsync: async () => '/crop.jpg' }));
  jest.mocked(Images.loadFromFileAsync).mockResolvedValue({ cropAsync } as unknown as Image);

  const uri = await imageProcessor.crop('file:///in.jpg', {
    left: 1,
    top: 2,
    right: 30,
    bottom: 40,
  });

  expect(uri).toBe('file:///crop.jpg');
  expect(cropAsync).toHaveBeenCalledWith(1, 2, 30, 40);
});

test('gives the crop library a path, since it takes no URI', async () => {
  const cropAsync = async () => ({ saveToTemporaryFileAsync: async () => '/crop.jpg' });
  jest.mocked(Images.loadFromFileAsync).mockResolvedValue({ cropAsync } as unknown as Image);

  await imageProcessor.crop('file:///my%20cache/in.jpg', { left: 0, top: 0, right: 1, bottom: 1 });

  expect(Images.loadFromFileAsync).toHaveBeenLastCalledWith('/my cache/in.jpg');
});
