import type { Position } from './patientLocation';

/** The area that a map shows: its centre, and its least height and width in degrees. */
export interface MapRegion extends Position {
  latSpan: number;
  lngSpan: number;
}

/** About 450 m. */
const STREET_SPAN = 0.004;
const MARGIN_FACTOR = 1.4;
/** Pins rise above their position, so the top margin is the larger one. */
const NORTH_SHIFT_RATIO = 0.06;
const METROPOLITAN_FRANCE: MapRegion = { lat: 46.6, lng: 2.4, latSpan: 11, lngSpan: 14 };

/** Returns a region that shows every position, with a margin and no closer than street level. */
export function fitRegion(positions: readonly Position[]): MapRegion {
  if (positions.length === 0) {
    return METROPOLITAN_FRANCE;
  }
  const [lat, latSpan] = fitAxis(positions.map(position => position.lat));
  const [lng, lngSpan] = fitAxis(positions.map(position => position.lng));
  const northShift = latSpan > STREET_SPAN ? latSpan * NORTH_SHIFT_RATIO : 0;
  return { lat: lat + northShift, lng, latSpan, lngSpan };
}

function fitAxis(degrees: readonly number[]): [center: number, span: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return [(min + max) / 2, Math.max((max - min) * MARGIN_FACTOR, STREET_SPAN)];
}
