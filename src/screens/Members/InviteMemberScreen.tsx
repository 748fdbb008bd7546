import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { EmailField } from '../../components/account/CredentialFields';
import { RequestFormScreen } from '../../components/account/RequestFormScreen';
import { useRequestForm } from '../../components/account/useRequestForm';
import { Card, FormTextField, getNextFieldProps, useToast } from '../../components/common';
import { useToday } from '../../store/useToday';
import { emailSchema } from '../../domain/accountSchemas';
import { civilDateSchema, nameSchema } from '../../domain/inputSchemas';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../routes/types';
import { useInviteMemberMutation } from '../../store/queries/memberQueries';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { AccessCard } from './AccessCard';

/** Invites a new colleague or, with a `practitionerId`, one who is listed without an account. */
export function InviteMemberScreen({
  navigation,
  route,
}: RootScreenProps<'InviteMember'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { showToast } = useToast();
  const [inviteMember] = useInviteMemberMutation();
  const practitionerId = route.params?.practitionerId;
  const listed = useGetPractitionersQuery().data?.find(({ id }) => id === practitionerId);
  const form = useRequestForm({
    schema: z.object({
      displayName: nameSchema,
      email: emailSchema,
      access: z
        .object({ canPlan: z.boolean(), accessEndDate: civilDateSchema.nullable() })
        .refine(({ accessEndDate }) => (accessEndDate ?? today) >= today, 'end_date_in_past'),
    }),
    defaultValues: {
      displayName: listed?.displayName ?? '',
      email: listed?.email ?? '',
      access: { canPlan: listed?.canPlan ?? false, accessEndDate: listed?.accessEndDate ?? null },
    },
    async sendRequest({ displayName, email, access }) {
      await inviteMember({ displayName, email, practitionerId, ...access }).unwrap();
      showToast({ message: t('members.invite.sent', { email }) });
      navigation.goBack();
    },
    errorFields: { already_member: 'email', invalid_input: 'email' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'access' });

  return (
    <RequestFormScreen
      title={t('members.invite.title')}
      submitLabel={t('members.invite.submit')}
      form={form}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth.name')}
          autoCapitalize="words"
          autoComplete="off"
          {...getNextFieldProps(form, 'email')}
        />
        <EmailField
          control={form.control}
          name="email"
          hint={t('members.invite.emailHint')}
          autoComplete="off"
        />
      </Card>
      <AccessCard
        access={field.value}
        endDateError={fieldState.error && getErrorMessage(fieldState.error.message)}
        onChange={fields => field.onChange({ ...field.value, ...fields })}
      />
    </RequestFormScreen>
  );
}
