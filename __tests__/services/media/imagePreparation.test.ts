import { fitToUploadLimits } from '../../../src/services/media/imagePreparation';
import type { ImageProcessor } from '../../../src/services/platform/imageProcessor';

function createProcessor(getByteCount: (quality: number) => number): ImageProcessor {
  return {
    crop: jest.fn(),
    resize: async (_uri, { maxEdgeLength, quality }) => ({
      uri: `quality-${quality}`,
      width: maxEdgeLength,
      height: maxEdgeLength,
      byteCount: getByteCount(quality),
    }),
  };
}

test('limits the long edge to 2,000 px', async () => {
  const processor = createProcessor(() => 400_000);

  expect((await fitToUploadLimits(processor, 'source')).width).toBe(2000);
});

test('lowers the quality until the image is under 1.5 MB', async () => {
  const processor = createProcessor(quality => (quality > 50 ? 1_500_000 : 1_499_999));

  expect((await fitToUploadLimits(processor, 'source')).uri).toBe('quality-50');
});

test('rejects an image that fits at no quality', async () => {
  const processor = createProcessor(() => 2_000_000);

  await expect(fitToUploadLimits(processor, 'source')).rejects.toMatchObject({
    code: 'image_too_large',
  });
});
