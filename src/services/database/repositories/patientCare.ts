import { sql } from 'kysely';
import { type EndingItem, findItemsToRenew } from '../../../domain/carePlan';
import type { CivilDate } from '../../../domain/civilDates';
import type { CarePlanItem, Entities, Visit } from '../../../domain/entities';
import { getDisplayedStatus, isOpenStatus } from '../../../domain/visitStatus';
import type { Reader } from '../database';
import { parseRecords, toSqlList } from '../json';
import { ENTITY_TABLES } from '../tables';

type CareEntity = 'carePlanItem' | 'visit' | 'visitSeries';

export async function listPatientRecords<Entity extends CareEntity>(
  { query }: Reader,
  entity: Entity,
  patientIds: Iterable<string>,
): Promise<Entities[Entity][]> {
  const rows = await query
    .selectFrom(ENTITY_TABLES[entity] as 'visits')
    .select('record')
    .where('patientId', 'in', toSqlList(patientIds))
    .execute();
  return parseRecords(rows) as Entities[Entity][];
}

/** What an open visit must point out about its care. */
export interface CareMarks {
  /** The indexes in `careItems` whose instructions are new to the visit's practitioner. */
  changedCareIndexes: number[];
  /** The items that are due for renewal, or that end before the visit. */
  endingCareItems: EndingItem[];
}

/** Returns the function that gives the marks of any of `visits`. */
export async function loadCareMarks(
  reader: Reader,
  visits: readonly Visit[],
  carePlanItems: ReadonlyMap<string, CarePlanItem>,
  today: CivilDate,
): Promise<(visit: Visit) => CareMarks> {
  const items = [...carePlanItems.values()];
  const givenInstructions = await readGivenInstructions(
    reader,
    items.filter(item => item.instructionsChangedAt),
    visits.map(visit => visit.practitionerId),
  );
  const endingPatientIds = findItemsToRenew(items, today).map(item => item.patientId);
  const itemsToRenew =
    endingPatientIds.length > 0
      ? findItemsToRenew(await listPatientRecords(reader, 'carePlanItem', endingPatientIds), today)
      : [];

  return visit => {
    const marks: CareMarks = { changedCareIndexes: [], endingCareItems: [] };
    if (!isOpenStatus(getDisplayedStatus(visit, today))) {
      return marks;
    }
    visit.carePlanItemIds.forEach((itemId, index) => {
      const item = carePlanItems.get(itemId);
      const given = givenInstructions.get(`${visit.practitionerId} ${itemId}`);
      if (item?.instructionsChangedAt && given !== item.instructions) {
        marks.changedCareIndexes.push(index);
      }
      if (
        item?.endDate &&
        (item.endDate < visit.date || itemsToRenew.some(({ id }) => id === itemId))
      ) {
        marks.endingCareItems.push({ ...item, endDate: item.endDate });
      }
    });
    return marks;
  };
}

/** Maps "practitionerId itemId" to the instructions that her latest completion froze. */
async function readGivenInstructions(
  { query }: Reader,
  items: readonly CarePlanItem[],
  practitionerIds: readonly string[],
): Promise<Map<string, string>> {
  if (items.length === 0) {
    return new Map();
  }
  // SQLite takes the other columns of a group from the row that holds its `max`.
  const rows = await query
    .selectFrom(['visits', sql`json_each(visits.record, '$.carePlanItemIds')`.as('item')])
    .select([
      sql<string>`practitionerId || ' ' || item.value`.as('pair'),
      sql`max(record ->> 'completedAt')`.as('completedAt'),
      sql<string | null>`record -> 'performedCare' -> item.key ->> 'instructions'`.as(
        'instructions',
      ),
    ])
    .where('patientId', 'in', toSqlList(items.map(item => item.patientId)))
    .where('practitionerId', 'in', toSqlList(practitionerIds))
    .where('status', '=', 'done')
    .groupBy('pair')
    .execute();
  return new Map(rows.map(row => [row.pair, row.instructions ?? '']));
}
