import { type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHeader, Button, Notice, Screen, useDiscardGuard } from '../common';
import { useSubmission } from '../useSubmission';

/** Runs `save`, which resolves to the navigation that follows. A failure shows in the footer. */
export type SaveAndLeave = (save: () => Promise<() => void>) => Promise<void>;

interface Props<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** Resolves to the navigation that follows the save. */
  onSave(values: Values): Promise<() => void>;
  /** Notices above the button. */
  renderNotices?(saveAndLeave: SaveAndLeave): ReactNode;
  /** A destructive action at the end of the form. */
  renderRemoval?(saveAndLeave: SaveAndLeave): ReactNode;
  children: ReactNode;
}

/** A form that saves to the device. It keeps its input on failure, and asks before discarding it. */
export function CareFormScreen<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { form, onSave } = props;
  const { errors, isDirty, isSubmitted } = form.formState;
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const [isSaved, setIsSaved] = useState(false);

  const saveAndLeave: SaveAndLeave = save =>
    submit(async () => {
      const leave = await save();
      // The button stays disabled while the screen slides away.
      setIsSaved(true);
      allowLeaving();
      leave();
    });

  return (
    <Screen
      header={<BackHeader title={props.title} />}
      footer={
        <>
          {!isSubmitting && !isSaved && props.renderNotices?.(saveAndLeave)}
          {isSubmitted && Object.keys(errors).length > 0 && (
            <Notice tone="danger" message={t('newAppointment.checkFields')} />
          )}
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={props.submitLabel}
            isLoading={isSubmitting || isSaved}
            onPress={form.handleSubmit(values => saveAndLeave(() => onSave(values)))}
          />
        </>
      }
    >
      {props.children}
      {props.renderRemoval?.(saveAndLeave)}
      {discardDialog}
    </Screen>
  );
}
