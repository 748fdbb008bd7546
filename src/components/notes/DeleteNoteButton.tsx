import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDeletionError } from '../../domain/deletion';
import type { Note } from '../../domain/entities';
import { deleteNote } from '../../services/actions/noteActions';
import { useMembership, useRunAction } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { ConfirmDialog, IconButton, useToast } from '../common';

/** Shown to the note's author only, and disabled once the note is exported. */
export function DeleteNoteButton({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { showError } = useToast();
  const deletionError = getDeletionError(note, useMembership().practitioner.id);
  const [isConfirming, setIsConfirming] = useState(false);

  if (deletionError === 'not_author') {
    return null;
  }
  return (
    <View style={styles.corner}>
      <IconButton
        icon={faTrashCan}
        iconSize={16}
        color="textMuted"
        label={t('visit.notes.delete')}
        isDisabled={deletionError !== null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('visit.notes.deleteTitle')}
          message={t('visit.notes.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            runAction(deleteNote, { noteId: note.id }).catch(showError);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { margin: -spacing.sm, marginRight: -spacing.md },
});
