import { getCareItemKey } from '../../domain/careItems';
import type { CareItem } from '../../domain/entities';
import { useGetCareChoicesQuery } from '../../store/queries/careChecklistQueries';
import type { RoundItem } from '../../store/queries/roundQueries';

/** Returns the care items as completion will freeze them, or as it did. */
export function useCareChecklist({ id, visit, careItems }: RoundItem): CareItem[] {
  // Each pull runs the query again. The selector keeps that from rendering the caller.
  const { choices } = useGetCareChoicesQuery(undefined, {
    selectFromResult: ({ data }) => ({ choices: data?.[id] }),
  });
  return visit.status === 'done'
    ? careItems
    : careItems.map((careItem, index) => ({
        ...careItem,
        isPerformed: choices?.[getCareItemKey(visit, index)] ?? careItem.isPerformed,
      }));
}
