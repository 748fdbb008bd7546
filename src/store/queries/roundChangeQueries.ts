import type { CivilDate } from '../../domain/civilDates';
import { indexById } from '../../domain/collections';
import type { Patient } from '../../domain/entities';
import {
  getRoundChangeType,
  isChangeOnOrAfter,
  ROUND_CHANGE_TYPES,
  type RoundChange,
  type RoundChangeType,
  type RoundSlot,
} from '../../domain/roundChanges';
import { listRecords } from '../../services/database/repositories/records';
import { listRoundChanges } from '../../services/database/repositories/roundChanges';
import { databaseApi, defineQuery, type QueryContext } from '../databaseApi';

export interface RoundChangeItem {
  id: string;
  change: RoundChange;
  type: RoundChangeType;
  /** Where the visit is in the user's round, or where it was if it has been removed. */
  slot: RoundSlot;
  patient: Patient | null;
  /** Who had the visit before it was added, or who has it since it was removed. */
  colleagueName: string | null;
  authorName: string | null;
}

/** Returns the changes that concern `today` or a later day, by type and then by time. */
export async function readRoundChanges(
  { reader, member }: QueryContext,
  today: CivilDate,
): Promise<RoundChangeItem[]> {
  const userId = member.practitioner.id;
  const changes = await listRoundChanges(reader);
  const patientIds = changes.map(change => change.patientId);
  const patients = indexById(await listRecords(reader, 'patient', patientIds));
  const practitioners = indexById(await listRecords(reader, 'practitioner'));
  const items = changes.flatMap(change => {
    const { id, previous, current } = change;
    const type = getRoundChangeType(change, userId);
    const [slot, otherSlot] = type === 'removed' ? [previous, current] : [current, previous];
    if (!type || !slot || !isChangeOnOrAfter(change, today)) {
      return [];
    }
    const colleague = practitioners.get(otherSlot?.practitionerId ?? userId);
    const colleagueName = colleague && colleague.id !== userId ? colleague.displayName : null;
    const patient = patients.get(change.patientId) ?? null;
    const authorName = practitioners.get(change.authorId ?? '')?.displayName ?? null;
    return [{ id, change, type, slot, patient, colleagueName, authorName }];
  });
  const getSortKey = ({ type, slot }: RoundChangeItem): string =>
    `${ROUND_CHANGE_TYPES.indexOf(type)} ${slot.date} ${slot.time}`;
  return items.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

export const { useGetRoundChangesQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getRoundChanges: build.query(
      defineQuery(['roundChanges', 'patients', 'practitioners'], readRoundChanges),
    ),
  }),
});
