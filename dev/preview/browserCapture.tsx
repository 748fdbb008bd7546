import { createStore, del, get, keys, set } from 'idb-keyval';
import { useImperativeHandle, useMemo } from 'react';
import { Image } from 'react-native';
import type { CameraPreviewProps } from '../../src/services/platform/camera';
import type { ImageProcessor } from '../../src/services/platform/imageProcessor';
import { createBlobFileSystem } from '../platform/blobFileSystem';
import type { CapturePlatform } from '../platform/memoryCapture';
import { createCanvas, drawPrescription, drawPrescriptionOnTable, drawWound } from './sampleImages';
import { isSimulating } from './simulations';

const fileStore = createStore('files', 'files');

const fileSystem = createBlobFileSystem({
  store: {
    get: fileName => get<Blob>(fileName, fileStore),
    set: (fileName, content) => set(fileName, content, fileStore),
    delete: fileName => del(fileName, fileStore),
    keys: () => keys<string>(fileStore),
  },
  createUri: content => URL.createObjectURL(content),
  isFull: () => isSimulating('storageFull'),
});

let sampleIndex = 0;

async function saveCanvas(canvas: HTMLCanvasElement, quality = 92): Promise<string> {
  const content = await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', quality / 100));
  return fileSystem.addTemporaryImage(content as Blob);
}

function captureSample(drawSample: (index: number) => HTMLCanvasElement): Promise<string> {
  return saveCanvas(drawSample(sampleIndex++));
}

/** Documents reach the camera only when the scanner is missing. */
function drawCameraSubject(index: number): HTMLCanvasElement {
  return isSimulating('noScanner') ? drawPrescriptionOnTable(index) : drawWound(index);
}

function Preview({ ref, style }: CameraPreviewProps) {
  const uri = useMemo(() => drawCameraSubject(sampleIndex).toDataURL('image/jpeg', 0.5), []);
  useImperativeHandle(ref, () => ({ takePicture: () => captureSample(drawCameraSubject) }));
  return <Image resizeMode="contain" source={{ uri }} style={style as object} />;
}

const imageProcessor: ImageProcessor = {
  async resize(sourceUri, { maxEdgeLength, quality, rotation = 0 }) {
    const source = await createImageBitmap(fileSystem.readTemporaryImage(sourceUri));
    const scale = Math.min(1, maxEdgeLength / Math.max(source.width, source.height));
    const width = Math.round(scale * (rotation === 0 ? source.width : source.height));
    const height = Math.round(scale * (rotation === 0 ? source.height : source.width));
    const context = createCanvas(width, height);
    context.translate(width / 2, height / 2);
    context.rotate((rotation * Math.PI) / 180);
    context.scale(scale, scale);
    context.drawImage(source, -source.width / 2, -source.height / 2);
    const uri = await saveCanvas(context.canvas, quality);
    return { uri, width, height, byteCount: fileSystem.readTemporaryImage(uri).size };
  },

  async crop(uri, { left, top, right, bottom }) {
    const context = createCanvas(right - left, bottom - top);
    context.drawImage(await createImageBitmap(fileSystem.readTemporaryImage(uri)), -left, -top);
    return saveCanvas(context.canvas);
  },
};

/** Capture devices that produce real JPEG files from drawings. Stored files survive a reload. */
export const browserCapture: CapturePlatform = {
  camera: { Preview },
  cameraPermission: {
    check: async () => !isSimulating('cameraDenied'),
    request: async () => !isSimulating('cameraDenied'),
    openSettings: async () => console.info('A phone would open its settings now.'),
  },
  documentScanner: {
    async scanPages() {
      if (isSimulating('noScanner')) {
        throw new Error('The document scanner is not available on this device');
      }
      return [await captureSample(drawPrescription)];
    },
  },
  fileSystem,
  gallery: { pickImage: () => captureSample(drawWound) },
  imageProcessor,
};
