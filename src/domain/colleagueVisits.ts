import type { Visit } from './entities';

function getCompletionTime(visit: Visit): number {
  return visit.completedAt ? Date.parse(visit.completedAt) : 0;
}

/** Returns the last visit that another practitioner completed for the same patient and day. */
export function findColleagueVisit(visit: Visit, candidates: readonly Visit[]): Visit | undefined {
  return candidates
    .filter(
      other =>
        other.status === 'done' &&
        other.patientId === visit.patientId &&
        other.date === visit.date &&
        other.practitionerId !== visit.practitionerId,
    )
    .sort((first, second) => getCompletionTime(second) - getCompletionTime(first))[0];
}
