import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, ErrorState, LoadingState } from '../../components/common';
import { NoteItem } from '../../components/notes/NoteItem';
import { useMarkNotesRead } from '../../components/notes/useMarkNotesRead';
import { useGetPatientNoteHistoryQuery } from '../../store/queries/patientCareQueries';
import type { AuthoredNote } from '../../store/queries/visitQueries';

const PAGE_SIZE = 30;
const NO_NOTES: AuthoredNote[] = [];

/** Every note about the patient, newest first. */
export function NoteHistoryCard({ patientId }: { patientId: string }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: notes, error, refetch } = useGetPatientNoteHistoryQuery({ patientId, limit });
  useMarkNotesRead(notes ?? NO_NOTES);
  if (!notes) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <Card>
      {notes.length === 0 && <AppText color="textMuted">{t('visit.notes.empty')}</AppText>}
      {notes.map(note => (
        <NoteItem key={note.id} note={note} />
      ))}
      {notes.length === limit && (
        <Button
          variant="text"
          label={t('patients.detail.showMore')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
