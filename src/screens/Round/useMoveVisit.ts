import { useCallback } from 'react';
import { useToast } from '../../components/common';
import { reorderVisit } from '../../services/actions/visitScheduleActions';
import { useRunAction } from '../../store/hooks';
import type { RoundItem } from '../../store/queries/roundQueries';

/** Returns the function that moves one of `items`, and resolves to whether the move was saved. */
export function useMoveVisit(
  items: readonly RoundItem[],
): (fromIndex: number, toIndex: number) => Promise<boolean> {
  const runAction = useRunAction();
  const { showError } = useToast();
  return useCallback(
    async (fromIndex, toIndex) => {
      const item = items[fromIndex];
      if (!item) {
        return false;
      }
      const others = items.filter(other => other !== item);
      try {
        await runAction(reorderVisit, {
          visitId: item.id,
          previousVisitId: others[toIndex - 1]?.id ?? null,
          nextVisitId: others[toIndex]?.id ?? null,
        });
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [items, runAction, showError],
  );
}
