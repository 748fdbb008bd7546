import { formatPatientName } from '../../components/visits/names';
import { groupBy } from '../../domain/collections';
import { getPatientPosition, type Position } from '../../domain/patientLocation';
import { isOpenStatus } from '../../domain/visitStatus';
import { i18n } from '../../i18n/i18n';
import type { RoundItem } from '../../store/queries/roundQueries';

export interface NumberedVisit extends RoundItem {
  /** The visit's rank in its round, from 1. A visit without a pin keeps its number. */
  number: number;
  position: Position | null;
}

/** The visits that share one position, such as a couple's or a care home's. */
export interface MapStop {
  id: string;
  position: Position;
  visits: NumberedVisit[];
  /** The visit that the pin shows: the current or next one, or else the first. */
  leadVisit: NumberedVisit;
}

export function numberVisits(items: readonly RoundItem[]): NumberedVisit[] {
  return items.map((item, index) => ({
    ...item,
    number: index + 1,
    position: item.patient && getPatientPosition(item.patient),
  }));
}

export function findCurrentVisit(visits: readonly NumberedVisit[]): NumberedVisit | undefined {
  return (
    visits.find(({ displayedStatus }) => displayedStatus === 'inProgress') ??
    visits.find(({ displayedStatus }) => isOpenStatus(displayedStatus))
  );
}

export function groupStops(visits: readonly NumberedVisit[]): MapStop[] {
  const groups = groupBy(visits, ({ position }) => `${position?.lat},${position?.lng}`);
  return [...groups].flatMap(([id, group]) => {
    const leadVisit = findCurrentVisit(group) ?? group[0];
    return leadVisit?.position
      ? [{ id, position: leadVisit.position, visits: group, leadVisit }]
      : [];
  });
}

export function describeVisit(item: NumberedVisit): string {
  return i18n.t('map.visitLabel', {
    number: item.number,
    time: item.visit.time,
    name: formatPatientName(item.patient),
    status: i18n.t(`common.status.${item.displayedStatus}`),
  });
}
