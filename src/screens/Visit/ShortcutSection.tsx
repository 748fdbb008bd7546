import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/common';
import { AddNoteSheet } from '../../components/Note/AddNoteSheet';
import { formatPatientName } from '../../components/Visit/names';
import type { SectionProps } from './sectionProps';
import { ShortcutTile } from './ShortcutTile';

/** The records that the user can add during a visit. */
export function ShortcutSection({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const [isAddingNote, setIsAddingNote] = useState(false);
  return (
    <>
      <ButtonRow>
        <ShortcutTile
          icon={faPenToSquare}
          label={t('visit.actions.addNote')}
          caption={t('visit.notes.count', { count: detail.noteCount })}
          onPress={() => setIsAddingNote(true)}
        />
      </ButtonRow>
      {isAddingNote && (
        <AddNoteSheet
          patientId={detail.visit.patientId}
          patientName={formatPatientName(detail.patient)}
          visitId={detail.id}
          onClose={() => setIsAddingNote(false)}
        />
      )}
    </>
  );
}
