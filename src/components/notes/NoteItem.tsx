import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AuthoredNote } from '../../store/queries/visitQueries';
import { spacing } from '../../styles/tokens';
import { AppText, Avatar } from '../common';
import { DeleteNoteButton } from './DeleteNoteButton';
import { useNoteByline } from './useNoteByline';

export function NoteItem({ note }: { note: AuthoredNote }): ReactNode {
  const { t } = useTranslation();
  const byline = useNoteByline(note);
  return (
    <View style={styles.note}>
      <Avatar name={note.authorName ?? '?'} />
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {note.exportState === 'exported' ? `${byline} · ${t('visit.notes.exported')}` : byline}
        </AppText>
        <AppText>{note.text}</AppText>
      </View>
      <DeleteNoteButton note={note} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
