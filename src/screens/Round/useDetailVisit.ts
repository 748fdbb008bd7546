import { useCallback, useState } from 'react';
import type { RoundLayout } from './roundLayout';

interface DetailVisit {
  detailVisitId: string | undefined;
  /** With null, the pane follows the current visit. */
  selectVisit(visitId: string | null): void;
}

/** The visit of a tablet's detail pane: the selected one until it ends, or else the current one. */
export function useDetailVisit({ startedItems, plannedItems }: RoundLayout): DetailVisit {
  const [selection, setSelection] = useState<{ visitId: string; isOpen: boolean } | null>(null);
  const openItems = [...startedItems, ...plannedItems];
  const isOpen = openItems.some(item => item.id === selection?.visitId);
  if (selection && selection.isOpen !== isOpen) {
    setSelection(isOpen ? { ...selection, isOpen } : null);
  }
  const selectVisit = useCallback(
    (visitId: string | null) => setSelection(visitId === null ? null : { visitId, isOpen: false }),
    [],
  );
  return { detailVisitId: selection?.visitId ?? openItems[0]?.id, selectVisit };
}
