import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useNoteByline } from '../../components/notes/useNoteByline';
import type { AuthoredNote } from '../../store/queries/visitQueries';

/** A highlighted note on a visit's card. Its date tells an old instruction from a new one. */
export function CardNote({ note, visitId }: { note: AuthoredNote; visitId: string }): ReactNode {
  const { t } = useTranslation();
  const byline = useNoteByline(note);
  return (
    <Notice
      tone="instruction"
      title={note.visitId === visitId ? t('visit.notes.forNextVisit') : undefined}
      message={`${byline} · ${note.text}`}
    />
  );
}
