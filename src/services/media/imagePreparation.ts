import { AppError } from '../../domain/errors';
import type { FileSystem } from '../platform/fileSystem';
import type { ImageFile, ImageProcessor } from '../platform/imageProcessor';

const MAX_EDGE_LENGTH = 2000;
const MAX_BYTE_COUNT = 1_500_000;
/** Tried in order. Only a very noisy image needs more than the first. */
const JPEG_QUALITIES = [85, 70, 50, 30];
/** Under this amount of free space, a failed write is attributed to full storage. */
const LOW_STORAGE_BYTE_COUNT = 50_000_000;

/** Returns `uri` as an upright JPEG without EXIF data, within the limits of an upload. */
export async function fitToUploadLimits(
  imageProcessor: ImageProcessor,
  uri: string,
): Promise<ImageFile> {
  for (const quality of JPEG_QUALITIES) {
    const image = await imageProcessor.resize(uri, { maxEdgeLength: MAX_EDGE_LENGTH, quality });
    if (image.byteCount < MAX_BYTE_COUNT) {
      return image;
    }
  }
  throw new AppError(
    'image_too_large',
    `The image exceeds ${MAX_BYTE_COUNT} bytes at any quality.`,
  );
}

/** Runs `task`, which writes images. The native libraries have no error code for a full disk. */
export async function detectFullStorage<Result>(
  fileSystem: FileSystem,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    const freeByteCount = await fileSystem.getFreeByteCount();
    if (error instanceof AppError || freeByteCount >= LOW_STORAGE_BYTE_COUNT) {
      throw error;
    }
    throw new AppError('storage_full', `A write failed with ${freeByteCount} bytes free.`);
  }
}
