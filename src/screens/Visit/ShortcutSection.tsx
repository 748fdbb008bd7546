import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faFileMedical } from '@fortawesome/free-solid-svg-icons/faFileMedical';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/common';
import { AddNoteSheet } from '../../components/notes/AddNoteSheet';
import { formatPatientName } from '../../components/visits/names';
import type { SectionProps } from './sectionProps';
import { ShortcutTile } from './ShortcutTile';

/** The records that the user can add during a visit. */
export function ShortcutSection({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const captureParams = { patientId: detail.visit.patientId, visitId: detail.id };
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
        <ShortcutTile
          icon={faFileMedical}
          label={t('media.tiles.scan')}
          accessibilityLabel={t('media.tiles.scanLabel')}
          caption={t('media.documentCount', { count: detail.documentCount })}
          onPress={() => navigation.navigate('DocumentCapture', captureParams)}
        />
        <ShortcutTile
          icon={faCamera}
          label={t('media.tiles.photo')}
          accessibilityLabel={t('media.tiles.photoLabel')}
          caption={t('media.photoCount', { count: detail.photoCount })}
          onPress={() => navigation.navigate('MedicalPhoto', captureParams)}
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
