import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { getErrorCode } from '../../domain/errors';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Notice } from '../common';

interface Options<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest(values: Values): Promise<unknown>;
  /** The field beside which each error code is shown. Other codes go to `errorNotice`. */
  errorFields?: Partial<Record<string, FieldPath<Values>>>;
}

export interface RequestForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submitForm(): void;
  isSubmitting: boolean;
  errorNotice: ReactNode;
}

/** A form that the server must accept. When the request fails, the input stays in place. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  errorFields = {},
}: Options<Values>): RequestForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await sendRequest(values);
    } catch (error) {
      const errorCode = getErrorCode(error);
      form.setError(errorFields[errorCode] ?? 'root', { message: errorCode });
    }
  }

  return {
    ...form,
    isSubmitting,
    submitForm: () => {
      if (!isSubmitting) {
        void form.handleSubmit(submitValues)();
      }
    },
    errorNotice: errors.root && (
      <Notice tone="danger" message={getErrorMessage(errors.root.message)} />
    ),
  };
}
