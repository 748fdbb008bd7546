import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AuthoredNote } from '../../store/queries/visitQueries';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText, Card, IconText } from '../common';
import { DeleteNoteButton } from './DeleteNoteButton';
import { useNoteByline } from './useNoteByline';

interface Props {
  note: AuthoredNote;
  /** False where the note addresses a later visit than the one on screen. */
  isForThisVisit: boolean;
}

export function HighlightedNote({ note, isForThisVisit }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const byline = useNoteByline(note);
  const label = t(isForThisVisit ? 'visit.notes.forThisVisit' : 'visit.notes.forNextVisit');
  return (
    <Card
      testID="highlighted-note"
      style={[styles.card, { backgroundColor: colors.instructionFill }]}
    >
      <View style={styles.text}>
        <IconText
          icon={faThumbtack}
          text={`${label} · ${byline}`}
          variant="caption"
          color="instruction"
        />
        <AppText variant="bodyMedium" color="instruction">
          {note.text}
        </AppText>
      </View>
      <DeleteNoteButton note={note} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', flexDirection: 'row', paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
