import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraHandle {
  /** Returns the URI of a temporary image. Nothing is written to the device's gallery. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  style: StyleProp<ViewStyle>;
  onError(error: Error): void;
}

export interface Camera {
  /** The live image of the back camera, without controls. It needs the camera permission. */
  Preview: ComponentType<CameraPreviewProps>;
}
