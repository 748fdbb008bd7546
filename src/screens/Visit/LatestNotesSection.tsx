import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card } from '../../components/common';
import { NoteItem } from '../../components/notes/NoteItem';
import { useMarkNotesRead } from '../../components/notes/useMarkNotesRead';
import type { SectionProps } from './sectionProps';

export function LatestNotesSection({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patientId } = detail.visit;
  useMarkNotesRead(detail.latestNotes);
  if (detail.latestNotes.length === 0 && detail.noteCount > 0) {
    return null;
  }
  return (
    <Card
      title={t('visit.notes.title')}
      action={
        detail.noteCount > 0 && (
          <Button
            variant="text"
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('NotesFeed', { patientId })}
          />
        )
      }
    >
      {detail.latestNotes.map(note => (
        <NoteItem key={note.id} note={note} />
      ))}
      {detail.noteCount === 0 && <AppText color="textMuted">{t('visit.notes.empty')}</AppText>}
    </Card>
  );
}
