import { type ReactElement, useImperativeHandle, useMemo } from 'react';
import { Camera as CameraView, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps } from '../camera';

function Preview({
  ref,
  isActive,
  isTorchOn,
  style,
  onError,
}: CameraPreviewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const outputs = useMemo(() => [photoOutput], [photoOutput]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <CameraView
      device={device}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      isActive={isActive}
      onError={onError}
      outputs={outputs}
      resizeMode="contain"
      style={style}
      // Setting any mode throws on a device without a torch.
      torchMode={device.hasTorch ? torchMode : undefined}
    />
  );
}

export const camera: Camera = { Preview };
