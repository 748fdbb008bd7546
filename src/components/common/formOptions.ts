import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Makes `setValue` act like a user's edit. */
export const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Makes the return key move to the field `name`, without closing the keyboard. */
export function getNextFieldProps<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setFocus'>,
  name: FieldPath<Values>,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
