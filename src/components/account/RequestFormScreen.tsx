import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { BackHeader, Button, Screen, useDiscardGuard } from '../common';
import type { RequestForm } from './useRequestForm';

interface Props<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: RequestForm<Values>;
  isDestructive?: boolean;
  /** Pass `false` where the input is not worth a question, such as a single address. */
  guardsInput?: boolean;
  children: ReactNode;
}

/** Keeps the submit button and the request's error in view, above the keyboard. */
export function RequestFormScreen<Values extends FieldValues>({
  title,
  submitLabel,
  form,
  isDestructive = false,
  guardsInput = true,
  children,
}: Props<Values>): ReactNode {
  // A successful request leaves the screen while the form is still submitting.
  const hasUnsavedInput = guardsInput && form.formState.isDirty && !form.isSubmitting;
  const { discardDialog } = useDiscardGuard(hasUnsavedInput);
  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        <View style={styles.footer}>
          {form.errorNotice}
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </View>
      }
    >
      {children}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
