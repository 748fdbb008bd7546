import { useEffect } from 'react';
import type { Note } from '../../domain/entities';
import { markNotesRead } from '../../services/actions/noteActions';
import { useRunAction } from '../../store/hooks';

export function useMarkNotesRead(notes: readonly Note[]): void {
  const runAction = useRunAction();
  useEffect(() => {
    if (notes.length > 0) {
      // If this fails the notes stay unread, which is the safe outcome.
      runAction(markNotesRead, { noteIds: notes.map(note => note.id) }).catch(() => {});
    }
  }, [notes, runAction]);
}
