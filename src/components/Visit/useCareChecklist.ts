import type { CareItem } from '../../domain/entities';
import { useGetSkippedCareQuery } from '../../store/queries/careChecklistQueries';
import type { RoundItem } from '../../store/queries/roundQueries';

/** Returns the care items as completion will freeze them, or as it did. */
export function useCareChecklist({ id, visit, careItems }: RoundItem): CareItem[] {
  const skippedIndexes = useGetSkippedCareQuery().data?.[id] ?? [];
  return visit.status === 'done'
    ? careItems
    : careItems.map((careItem, index) => ({
        ...careItem,
        isPerformed: !skippedIndexes.includes(index),
      }));
}
