import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppError } from '../../domain/errors';
import type { CameraHandle } from '../../services/platform/camera';
import { darkColors } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { IconButton, Touchable } from '../common';
import { usePlatform } from '../PlatformContext';
import { ErrorNotice } from './ErrorNotice';
import { ImageBackdrop } from './ImageBackdrop';
import { useIsAppActive } from '../useIsAppActive';

const SHUTTER_SIZE = 76;

interface Props {
  isBusy: boolean;
  error: unknown;
  /** Called on the shutter, with the function that takes the picture and returns its URI. */
  onShutter(takePicture: () => Promise<string>): void;
  /** An icon button before the shutter. */
  leadingAction?: ReactNode;
  /** Drawn over the live image. */
  children?: ReactNode;
}

/** The live camera with its shutter and light. */
export function Viewfinder({
  isBusy,
  error,
  onShutter,
  leadingAction,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { Preview } = usePlatform().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const bottomInset = useSafeAreaInsets().bottom;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  async function takePicture(): Promise<string> {
    if (!cameraRef.current) {
      throw new AppError('camera_unavailable', 'The camera preview is not mounted.');
    }
    return cameraRef.current.takePicture();
  }

  return (
    // Extends under the home indicator, where the screen's light background would show.
    <ImageBackdrop style={{ marginBottom: -bottomInset, paddingBottom: bottomInset }}>
      <View style={styles.preview}>
        <Preview
          ref={cameraRef}
          isActive={isFocused && isAppActive}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
          onError={() => setHasCameraFailed(true)}
        />
        {children}
        <View style={styles.error}>
          <ErrorNotice error={error ?? (hasCameraFailed && 'camera_unavailable')} />
        </View>
      </View>
      <View style={styles.controls}>
        <View style={styles.sideControl}>{leadingAction}</View>
        <Touchable
          aria-label={t('media.camera.takePicture')}
          isDisabled={isBusy}
          onPress={() => onShutter(takePicture)}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isBusy && <ActivityIndicator aria-hidden color={darkColors.background} />}
          </View>
        </Touchable>
        <IconButton
          icon={faBolt}
          label={t(isTorchOn ? 'media.camera.lightOff' : 'media.camera.lightOn')}
          color={isTorchOn ? 'instruction' : 'onHeader'}
          fill={isTorchOn ? 'instructionFill' : 'header'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </ImageBackdrop>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  error: { bottom: 0, left: spacing.lg, position: 'absolute', right: spacing.lg },
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.lg,
  },
  sideControl: { width: sizes.touchTarget },
  shutterRing: {
    borderColor: darkColors.onHeader,
    borderRadius: radii.pill,
    borderWidth: 3,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    width: SHUTTER_SIZE,
  },
  shutter: {
    backgroundColor: darkColors.onHeader,
    borderRadius: radii.pill,
    flex: 1,
    justifyContent: 'center',
  },
});
