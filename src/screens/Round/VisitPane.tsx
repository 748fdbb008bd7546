import { type ReactNode, useState } from 'react';
import { OverlayCountContext } from '../../components/common';
import { VisitDetailView } from '../Visit/VisitDetailView';

interface Props {
  visitId: string | undefined;
  placeholder: ReactNode;
}

/**
 * A tablet's detail pane. A colleague's edit can change `visitId` at any time, so the pane keeps
 * its visit while one of its sheets, which may hold typed text, is open.
 */
export function VisitPane({ visitId, placeholder }: Props): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const [shownVisitId, setShownVisitId] = useState(visitId);
  if (overlayCount === 0 && shownVisitId !== visitId) {
    setShownVisitId(visitId);
  }
  return (
    <OverlayCountContext value={setOverlayCount}>
      {shownVisitId ? <VisitDetailView visitId={shownVisitId} /> : placeholder}
    </OverlayCountContext>
  );
}
