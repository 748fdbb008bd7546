import type { ReactNode } from 'react';
import { useSubmission } from '../useSubmission';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  title: string;
  submitLabel: string;
  /** Validates and saves, then closes the sheet. A rejection is shown above the button. */
  onSubmit(): Promise<unknown>;
  onClose(): void;
  hasUnsavedInput?: boolean;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  children: ReactNode;
}

/** A bottom sheet with one action. When the action fails, the sheet and its input stay. */
export function FormSheet({
  submitLabel,
  onSubmit,
  isDestructive,
  isSubmitDisabled,
  ...sheetProps
}: Props): ReactNode {
  const { submit, isSubmitting, errorMessage } = useSubmission();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isSubmitDisabled}
            isLoading={isSubmitting}
            onPress={() => submit(onSubmit)}
          />
        </>
      }
    />
  );
}
