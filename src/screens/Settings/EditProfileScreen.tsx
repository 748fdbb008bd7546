import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { RequestFormScreen } from '../../components/account/RequestFormScreen';
import { useRequestForm } from '../../components/account/useRequestForm';
import { Card, FormTextField, useToast } from '../../components/common';
import { createPhoneSchema, nameSchema } from '../../domain/inputSchemas';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import type { RootScreenProps } from '../../routes/types';
import { useMembership } from '../../store/hooks';
import { useUpdateProfileMutation } from '../../store/queries/memberQueries';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { practice, practitioner } = useMembership();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useRequestForm({
    schema: z.object({ displayName: nameSchema, phone: createPhoneSchema(practice.phoneRegion) }),
    defaultValues: {
      displayName: practitioner.displayName,
      phone: formatPhoneNumber(practitioner.phone ?? '', practice.phoneRegion),
    },
    async sendRequest({ displayName, phone }) {
      await updateProfile({ displayName, phone: phone || null }).unwrap();
      showToast({ message: t('settings.profile.saved') });
      navigation.goBack();
    },
  });

  return (
    <RequestFormScreen
      title={t('settings.profile.title')}
      submitLabel={t('common.save')}
      form={form}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth.name')}
          hint={t('auth.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          control={form.control}
          name="phone"
          label={t('settings.profile.phone')}
          hint={t('settings.profile.phoneHint')}
          autoComplete="tel"
          inputMode="tel"
        />
      </Card>
    </RequestFormScreen>
  );
}
