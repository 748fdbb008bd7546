import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH, noteSchema } from '../../domain/inputSchemas';
import { addNote } from '../../services/actions/noteActions';
import { useRunAction } from '../../store/hooks';
import { Checkbox, FormSheet, FormTextField, useToast } from '../common';

interface Props {
  patientId: string;
  patientName: string;
  visitId?: string;
  onClose(): void;
}

export function AddNoteSheet({ patientId, patientName, visitId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { showToast } = useToast();
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { text: '', forNextVisit: false },
  });
  const { text, forNextVisit } = watch();

  const saveNote = handleSubmit(async values => {
    await runAction(addNote, { ...values, patientId, visitId });
    onClose();
    showToast({ message: t('visit.notes.saved') });
  });

  return (
    <FormSheet
      title={patientName}
      submitLabel={t('visit.notes.save')}
      hasUnsavedInput={text.trim() !== ''}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('visit.notes.label')}
        placeholder={t('visit.notes.placeholder')}
        hint={t('visit.notes.length', { length: text.length, maxLength: MAX_NOTE_LENGTH })}
        autoFocus
        multiline
      />
      <Checkbox
        label={t('visit.notes.forNextVisit')}
        description={t('visit.notes.forNextVisitHint')}
        isChecked={forNextVisit}
        onChange={isChecked => setValue('forNextVisit', isChecked)}
      />
    </FormSheet>
  );
}
