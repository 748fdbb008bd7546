import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragControls, Pointer } from './useVisitDrag';

const LONG_PRESS_MS = 350;

function toPointer(event: PanGestureHandlerEventPayload): Pointer {
  'worklet';
  const distance = Math.hypot(event.translationX, event.translationY);
  return { x: event.absoluteX, y: event.absoluteY, distance };
}

/** A pressable that has a long-press handler does not also fire `onPress` on release. */
export function ignoreLongPress(): void {}

interface Props {
  visitId: string;
  controls: DragControls;
  isDragged: boolean;
  children: ReactNode;
}

/** A long press starts a drag. A finger that moves sooner scrolls the schedule as usual. */
export function DraggableVisit({ visitId, controls, isDragged, children }: Props): ReactNode {
  const gesture = useMemo(() => {
    // A worklet copies what it captures, and `controls.surface` cannot be copied.
    const { pointer, start, end } = controls;
    return Gesture.Pan()
      .withTestId(`drag-${visitId}`)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(event => {
        pointer.set(toPointer(event));
        scheduleOnRN(start, visitId);
      })
      .onUpdate(event => {
        pointer.set(toPointer(event));
      })
      .onEnd((event, isDropped) => {
        scheduleOnRN(end, visitId, toPointer(event), isDropped);
      });
  }, [controls, visitId]);

  // A colleague's change can remove this view during its drag, and no gesture event then follows.
  useEffect(() => {
    if (isDragged) {
      return () => controls.end(visitId, controls.pointer.get(), false);
    }
  }, [controls, isDragged, visitId]);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={isDragged && styles.dragged}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The drag preview shows the visit, and this view keeps its space in the list.
  dragged: { opacity: 0 },
});
