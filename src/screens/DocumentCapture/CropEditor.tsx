import { type ReactNode, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ImageBackdrop } from '../../components/media/ImageBackdrop';
import { type Size, useLayoutSize } from '../../components/useLayoutSize';
import type { ImageFile, Rectangle } from '../../services/platform/imageProcessor';
import { darkColors } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { type Corner, CORNERS, getCornerEdges, moveCorner } from './cropArea';

/** Keeps the handles inside the backdrop and clear of the system's edge gestures. */
const MARGIN = spacing.xxl;

interface Props {
  image: ImageFile;
  area: Rectangle;
  /** Must be referentially stable, like a state setter. */
  onChange(update: (area: Rectangle) => Rectangle): void;
}

export function CropEditor({ image, area, onChange }: Props): ReactNode {
  const [backdropSize, onLayout] = useLayoutSize();
  const scale = Math.min(
    (backdropSize.width - 2 * MARGIN) / image.width,
    (backdropSize.height - 2 * MARGIN) / image.height,
  );
  const width = image.width * scale;
  const height = image.height * scale;
  const insets = {
    borderLeftWidth: area.left * width,
    borderTopWidth: area.top * height,
    borderRightWidth: (1 - area.right) * width,
    borderBottomWidth: (1 - area.bottom) * height,
  };
  return (
    <ImageBackdrop onLayout={onLayout} style={styles.backdrop}>
      {scale > 0 && (
        // The padding is part of this view because Android delivers no touch outside a parent.
        <View style={styles.canvas}>
          <View style={{ width, height }}>
            <Image aria-hidden source={{ uri: image.uri }} style={{ width, height }} />
            <View style={[StyleSheet.absoluteFill, styles.scrim, insets]}>
              <View style={styles.frame} />
            </View>
          </View>
          {CORNERS.map(corner => (
            <CornerHandle key={corner} {...{ corner, area, width, height, onChange }} />
          ))}
        </View>
      )}
    </ImageBackdrop>
  );
}

type HandleProps = Omit<Props, 'image'> & Size & { corner: Corner };

function CornerHandle({ corner, area, width, height, onChange }: HandleProps): ReactNode {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`crop-${corner}`)
        .runOnJS(true)
        .minDistance(0)
        .onChange(({ changeX, changeY }) =>
          onChange(current => moveCorner(current, corner, changeX / width, changeY / height)),
        ),
    [corner, height, onChange, width],
  );
  const [horizontalEdge, verticalEdge] = getCornerEdges(corner);
  const offset = MARGIN - sizes.touchTarget / 2;
  const position = {
    left: offset + area[horizontalEdge] * width,
    top: offset + area[verticalEdge] * height,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View testID={`crop-${corner}`} collapsable={false} style={[styles.handle, position]}>
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
  canvas: { padding: MARGIN },
  scrim: { borderColor: darkColors.scrim },
  frame: { borderColor: darkColors.primary, borderWidth: 2, flex: 1 },
  handle: {
    height: sizes.touchTarget,
    padding: spacing.md,
    position: 'absolute',
    width: sizes.touchTarget,
  },
  knob: {
    backgroundColor: darkColors.onHeader,
    borderColor: darkColors.accent,
    borderRadius: radii.pill,
    borderWidth: 3,
    flex: 1,
  },
});
