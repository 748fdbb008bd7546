import type { ReactNode } from 'react';
import { HighlightedNote } from '../../components/notes/HighlightedNote';
import { useMarkNotesRead } from '../../components/notes/useMarkNotesRead';
import { isOpenStatus } from '../../domain/visitStatus';
import type { SectionProps } from './sectionProps';

export function HighlightedNotesSection({ detail }: SectionProps): ReactNode {
  useMarkNotesRead(detail.nextVisitNotes);
  return detail.nextVisitNotes.map(note => (
    <HighlightedNote
      key={note.id}
      note={note}
      isForThisVisit={
        note.acknowledgedByVisitId === detail.id ||
        (isOpenStatus(detail.displayedStatus) && note.visitId !== detail.id)
      }
    />
  ));
}
