import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { ReactNode } from 'react';
import { type Control, Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceChips, FormTextField } from '../../components/common';
import { CONTACT_ROLES, formatContactRole } from '../../components/patients/contactRoles';
import { MAX_CONTACT_COUNT, type PatientInput } from '../../domain/inputSchemas';

export const NEW_CONTACT = { role: 'relative', name: '', phone: '' };

export function ContactFields({ control }: { control: Control<PatientInput> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  return (
    <>
      {fields.map(({ id, role: initialRole }, index) => (
        <Card key={id}>
          <Controller
            control={control}
            name={`contacts.${index}.role`}
            render={({ field }) => (
              <ChoiceChips
                label={t('patients.contacts.role', { position: index + 1 })}
                // An imported contact can have a role of its own, such as "Daughter".
                options={[...new Set([...CONTACT_ROLES, initialRole])]
                  .filter(Boolean)
                  .map(role => ({ value: role, label: formatContactRole(role) }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.name`}
            label={t('patients.contacts.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.phone`}
            label={t('patientForm.phone')}
            autoComplete="off"
            inputMode="tel"
          />
          <Button
            variant="dangerText"
            icon={faTrashCan}
            label={t('patients.contacts.remove', { position: index + 1 })}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_CONTACT_COUNT && (
        <Button
          variant="secondary"
          icon={faPlus}
          label={t('patients.contacts.add')}
          onPress={() => append(NEW_CONTACT)}
        />
      )}
    </>
  );
}
