import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common';
import { useLayoutSize } from '../useLayoutSize';
import { ImageBackdrop } from './ImageBackdrop';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Props {
  uri: string;
  label: string;
}

/** Zooms with a pinch, a double tap or a button. Give it a `key` to reset it for another image. */
export function ZoomableImage({ uri, label }: Props): ReactNode {
  const { t } = useTranslation();
  const [{ width, height }, onLayout] = useLayoutSize();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveBy(deltaX: number, deltaY: number): void {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -overflow * width, overflow * width));
    offsetY.set(clamp(offsetY.get() + deltaY, -overflow * height, overflow * height));
  }

  function toggleZoomAt(x: number, y: number): void {
    'worklet';
    const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming((width / 2 - x) * (targetScale - 1)));
    offsetY.set(withTiming((height / 2 - y) * (targetScale - 1)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = newScale / scale.get() - 1;
      scale.set(newScale);
      // Keeps the point between the fingers in place.
      moveBy(
        (offsetX.get() + width / 2 - focalX) * growth,
        (offsetY.get() + height / 2 - focalY) * growth,
      );
    }),
    Gesture.Pan()
      .withTestId('image-pan')
      .averageTouches(true)
      .onTouchesMove(({ numberOfTouches }, stateManager) => {
        // An image that is not zoomed leaves the drag to the form's scroll and the back swipe.
        if (numberOfTouches === 1 && scale.get() === 1) {
          stateManager.fail();
        }
      })
      .onChange(({ changeX, changeY }) => moveBy(changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(({ x, y }) => toggleZoomAt(x, y)),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <ImageBackdrop onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Image
              accessible
              aria-label={label}
              resizeMode="contain"
              // Android would otherwise decode a local file at the view's size, and blur the zoom.
              resizeMethod="none"
              source={{ uri }}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          icon={faMagnifyingGlassPlus}
          label={t('media.viewer.toggleZoom')}
          color="onHeader"
          fill="header"
          onPress={() => toggleZoomAt(width / 2, height / 2)}
        />
      </View>
    </ImageBackdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  zoomButton: { bottom: spacing.sm, position: 'absolute', right: spacing.sm },
});
