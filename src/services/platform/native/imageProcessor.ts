import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Images } from 'react-native-nitro-image';
import type { ImageProcessor } from '../imageProcessor';

const CROP_QUALITY = 95;
const DEFAULT_OUTPUT_PATH = null;
/** Without metadata, the resizer applies the EXIF orientation to the pixels. */
const KEEP_METADATA = false;

export const imageProcessor: ImageProcessor = {
  async resize(sourceUri, { maxEdgeLength, quality, rotation = 0 }) {
    const { uri, width, height, size } = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgeLength,
      maxEdgeLength,
      'JPEG',
      quality,
      rotation,
      DEFAULT_OUTPUT_PATH,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height, byteCount: size };
  },

  async crop(uri, { left, top, right, bottom }) {
    const path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
    const source = await Images.loadFromFileAsync(path);
    const cropped = await source.cropAsync(left, top, right, bottom);
    return `file://${await cropped.saveToTemporaryFileAsync('jpg', CROP_QUALITY)}`;
  },
};
