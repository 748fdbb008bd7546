import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, type CameraDevice, useCameraDevice } from 'react-native-vision-camera';
import type { CameraHandle } from '../../../../src/services/platform/camera';
import { camera } from '../../../../src/services/platform/native/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }) }),
}));

function renderPreview(device: Partial<CameraDevice> | undefined) {
  jest.mocked(useCameraDevice).mockReturnValue(device as CameraDevice | undefined);
  const ref = createRef<CameraHandle>();
  const view = render(
    <camera.Preview ref={ref} isActive isTorchOn style={{}} onError={jest.fn()} />,
  );
  return { ref, cameraProps: view.UNSAFE_queryByType(Camera)?.props };
}

test('returns the captured file as a URI', async () => {
  const { ref } = renderPreview({ hasTorch: true });

  expect(await ref.current?.takePicture()).toBe('file:///tmp/photo.jpg');
});

test('switches the torch on', () => {
  expect(renderPreview({ hasTorch: true }).cameraProps.torchMode).toBe('on');
});

test('sets no torch mode on a device without a torch', () => {
  expect(renderPreview({ hasTorch: false }).cameraProps.torchMode).toBeUndefined();
});

test('mounts no camera view until a device is found', () => {
  expect(renderPreview(undefined).cameraProps).toBeUndefined();
});
