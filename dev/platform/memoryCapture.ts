import { useImperativeHandle } from 'react';
import type { CameraPreviewProps } from '../../src/services/platform/camera';
import type { Platform } from '../../src/services/platform/platform';
import { type BlobFileSystem, createBlobFileSystem } from './blobFileSystem';

export type CapturePlatform = Pick<
  Platform,
  'camera' | 'cameraPermission' | 'documentScanner' | 'fileSystem' | 'gallery' | 'imageProcessor'
>;

/** Capture devices for tests. Their images hold text that tells how they were produced. */
export function createMemoryCapture(
  fileSystem: BlobFileSystem = createBlobFileSystem(),
): CapturePlatform {
  let captureCount = 0;

  function captureImage(source: string): string {
    captureCount += 1;
    return fileSystem.addTemporaryImage(new Blob([`${source} ${captureCount}`]));
  }

  function Preview({ ref }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({ takePicture: async () => captureImage('camera') }));
    return null;
  }

  return {
    camera: { Preview },
    cameraPermission: {
      check: async () => true,
      request: async () => true,
      openSettings: async () => {},
    },
    documentScanner: { scanPages: async () => [captureImage('scan')] },
    fileSystem,
    gallery: { pickImage: async () => captureImage('gallery') },
    imageProcessor: {
      async resize(sourceUri) {
        const content = fileSystem.readTemporaryImage(sourceUri);
        const uri = fileSystem.addTemporaryImage(content);
        return { uri, width: 1500, height: 2000, byteCount: content.size };
      },
      crop: async uri =>
        fileSystem.addTemporaryImage(new Blob([fileSystem.readTemporaryImage(uri), ' cropped'])),
    },
  };
}
