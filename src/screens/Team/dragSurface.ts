import { createRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import {
  containsPoint,
  type Frame,
  getColumnIndex,
  getScrollSpeed,
  type Point,
} from './dragGeometry';

const VERTICAL_EDGE_LENGTH = 64;
const HORIZONTAL_EDGE_LENGTH = 40;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

function measureFrame(view: View): Promise<Frame> {
  return new Promise(resolve =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

/** The views of the schedule that a drag measures and scrolls. Points are in window coordinates. */
export class DragSurface {
  readonly viewport = createRef<View>();
  readonly verticalScroll = createRef<ScrollView>();
  readonly horizontalScroll = createRef<ScrollView>();
  readonly scrollOffset: Point = { x: 0, y: 0 };
  private readonly rows = new Map<string, View>();

  readonly handleVerticalScroll = (event: ScrollEvent): void => {
    this.scrollOffset.y = event.nativeEvent.contentOffset.y;
  };

  readonly handleHorizontalScroll = (event: ScrollEvent): void => {
    this.scrollOffset.x = event.nativeEvent.contentOffset.x;
  };

  setRow(practitionerId: string, view: View | null): void {
    if (view) {
      this.rows.set(practitionerId, view);
    } else {
      this.rows.delete(practitionerId);
    }
  }

  async measureViewport(): Promise<Frame | null> {
    return this.viewport.current && measureFrame(this.viewport.current);
  }

  /** Rows are measured at each call, since they move while the schedule scrolls. */
  async findCell(
    point: Point,
    columnCount: number,
  ): Promise<{ practitionerId: string; columnIndex: number } | null> {
    const [viewport, rows] = await Promise.all([
      this.measureViewport(),
      Promise.all(
        [...this.rows].map(async ([id, view]) => ({ id, frame: await measureFrame(view) })),
      ),
    ]);
    const row = rows.find(({ frame }) => containsPoint(frame, point));
    // A row that has scrolled under the header or the tab bar is not a target.
    return row && viewport && containsPoint(viewport, point)
      ? { practitionerId: row.id, columnIndex: getColumnIndex(row.frame, point, columnCount) }
      : null;
  }

  /** Scrolls by the distance of `elapsedMs` if `point` is near an edge of `viewport`. */
  scrollNearEdges(viewport: Frame, point: Point, elapsedMs: number): void {
    const speedX = getScrollSpeed(point.x - viewport.x, viewport.width, HORIZONTAL_EDGE_LENGTH);
    const speedY = getScrollSpeed(point.y - viewport.y, viewport.height, VERTICAL_EDGE_LENGTH);
    if (speedX !== 0) {
      const x = this.scrollOffset.x + speedX * elapsedMs;
      this.horizontalScroll.current?.scrollTo({ x, animated: false });
    }
    if (speedY !== 0) {
      const y = this.scrollOffset.y + speedY * elapsedMs;
      this.verticalScroll.current?.scrollTo({ y, animated: false });
    }
  }

  /** Scrolls to the top if the first row is out of view, and returns whether it did. */
  async revealRows(): Promise<boolean> {
    const viewport = await this.measureViewport();
    const frames = await Promise.all([...this.rows.values()].map(measureFrame));
    const isHidden = viewport !== null && frames.some(frame => frame.y < viewport.y);
    if (isHidden) {
      this.scrollTo(0);
    }
    return isHidden;
  }

  scrollTo(y: number): void {
    this.verticalScroll.current?.scrollTo({ y, animated: true });
  }
}
