import { useEffect, useMemo, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useToast } from '../../components/common';
import { canReceiveVisits, isSameCell, type ScheduleCell } from '../../domain/teamSchedule';
import { getVisitPermissionError } from '../../domain/visitPermissions';
import { useMembership } from '../../store/hooks';
import type { Schedule, ScheduleVisit } from '../../store/queries/teamQueries';
import { useToday } from '../../store/useToday';
import type { Frame, Point } from './dragGeometry';
import { DragSurface } from './dragSurface';
import { useMoveToCell } from './useMoveToCell';

/** The grid can scroll under a resting finger, so a shorter drag has no target. */
const MIN_DRAG_DISTANCE = 16;

export interface Pointer extends Point {
  /** The distance from where the drag started. */
  distance: number;
}

/** Keeps its identity during a drag, so that the draggable visits do not render again. */
export interface DragControls {
  surface: DragSurface;
  /** Written on the UI thread, in window coordinates. */
  pointer: SharedValue<Pointer>;
  start(visitId: string): void;
  end(visitId: string, pointer: Pointer, isDropped: boolean): void;
}

export interface ActiveDrag {
  visit: ScheduleVisit;
  target: ScheduleCell | null;
  viewport: Frame | null;
}

interface GestureState {
  visit: ScheduleVisit;
  /** The scroll offset to return to, if the drag has scrolled to the grid. */
  listOffset?: number;
}

interface VisitDrag {
  controls: DragControls;
  activeDrag: ActiveDrag | null;
}

/** With `isListBelowGrid`, a drag brings the grid into view and then returns to the list. */
export function useVisitDrag(schedule: Schedule, isListBelowGrid: boolean): VisitDrag {
  const { showError } = useToast();
  const member = useMembership();
  const today = useToday();
  const moveToCell = useMoveToCell();
  const pointer = useSharedValue<Pointer>({ x: 0, y: 0, distance: 0 });
  const [surface] = useState(() => new DragSurface());
  const [visit, setVisit] = useState<ScheduleVisit | null>(null);
  const [target, setTarget] = useState<ScheduleCell | null>(null);
  const [viewport, setViewport] = useState<Frame | null>(null);
  // A gesture can end before its start has been rendered.
  const gestureState = useRef<GestureState | null>(null);

  async function findTarget(source: ScheduleCell, point: Pointer): Promise<ScheduleCell | null> {
    const cell = await surface.findCell(point, schedule.dates.length);
    const row = schedule.rows.find(({ id }) => id === cell?.practitionerId);
    const date = cell && schedule.dates[cell.columnIndex];
    if (!row || !date || point.distance < MIN_DRAG_DISTANCE) {
      return null;
    }
    const candidate = { practitionerId: row.id, date };
    const isAllowed = date >= today && canReceiveVisits(row.practitioner, date);
    return isAllowed && !isSameCell(candidate, source) ? candidate : null;
  }

  async function startDrag(visitId: string): Promise<void> {
    const visits = schedule.rows.flatMap(row => row.days).flatMap(day => day.visits);
    const pressedVisit = visits.find(({ id }) => id === visitId);
    if (!pressedVisit || gestureState.current) {
      return;
    }
    const errorCode = getVisitPermissionError('move', pressedVisit, member, today);
    if (errorCode) {
      showError(errorCode);
      return;
    }
    const state: GestureState = { visit: pressedVisit };
    const listOffset = surface.scrollOffset.y;
    gestureState.current = state;
    setTarget(null);
    setVisit(pressedVisit);
    setViewport(await surface.measureViewport());
    if (isListBelowGrid && (await surface.revealRows())) {
      state.listOffset = listOffset;
    }
  }

  async function endDrag(visitId: string, point: Pointer, isDropped: boolean): Promise<void> {
    const state = gestureState.current;
    if (state?.visit.id !== visitId) {
      return;
    }
    gestureState.current = null;
    setVisit(null);
    const cell = isDropped && (await findTarget(state.visit, point));
    if (state.listOffset !== undefined) {
      surface.scrollTo(state.listOffset);
    }
    if (cell) {
      await moveToCell(state.visit, cell).catch(showError);
    }
  }

  const handlers = useRef({ findTarget, startDrag, endDrag });
  useEffect(() => {
    handlers.current = { findTarget, startDrag, endDrag };
  });

  // Runs once a frame, because the content keeps scrolling while the finger rests on an edge.
  useEffect(() => {
    if (!visit || !viewport) {
      return;
    }
    let isActive = true;
    let previousTimeMs: number | undefined;
    const trackPointer = async (timeMs: number): Promise<void> => {
      const point = pointer.get();
      const cell = await handlers.current.findTarget(visit, point);
      if (isActive) {
        setTarget(current => (isSameCell(current, cell) ? current : cell));
        if (point.distance >= MIN_DRAG_DISTANCE) {
          surface.scrollNearEdges(viewport, point, timeMs - (previousTimeMs ?? timeMs));
        }
        previousTimeMs = timeMs;
        requestAnimationFrame(trackPointer);
      }
    };
    requestAnimationFrame(trackPointer);
    return () => {
      isActive = false;
    };
  }, [pointer, surface, viewport, visit]);

  const controls = useMemo<DragControls>(
    () => ({
      surface,
      pointer,
      start: visitId => handlers.current.startDrag(visitId),
      end: (...parameters) => handlers.current.endDrag(...parameters),
    }),
    [pointer, surface],
  );
  return { controls, activeDrag: visit && { visit, target, viewport } };
}
