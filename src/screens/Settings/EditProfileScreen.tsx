import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { RequestFormScreen } from '../../components/account/RequestFormScreen';
import { useRequestForm } from '../../components/account/useRequestForm';
import { Card, FormTextField, SelectField, useToast } from '../../components/common';
import { professionSchema } from '../../domain/accountSchemas';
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
    schema: z.object({
      displayName: nameSchema,
      profession: professionSchema,
      phone: createPhoneSchema(practice.phoneRegion),
    }),
    defaultValues: {
      displayName: practitioner.displayName,
      profession: practitioner.profession,
      phone: formatPhoneNumber(practitioner.phone ?? '', practice.phoneRegion),
    },
    async sendRequest({ phone, ...fields }) {
      await updateProfile({ ...fields, phone: phone || null }).unwrap();
      showToast({ message: t('settings.profile.saved') });
      navigation.goBack();
    },
  });
  const { field: profession } = useController({ control: form.control, name: 'profession' });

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
        <SelectField
          label={t('settings.profile.profession')}
          options={professionSchema.options.map(value => ({
            value,
            label: t(`members.professions.${value}`),
          }))}
          value={profession.value}
          onChange={profession.onChange}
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
