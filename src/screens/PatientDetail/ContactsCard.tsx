import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Button,
  Card,
  DividedList,
  IconButton,
  ListRow,
} from '../../components/common';
import { formatContactRole } from '../../components/patients/contactRoles';
import { useExternalLinks } from '../../components/useExternalLinks';
import type { Patient } from '../../domain/entities';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useMembership } from '../../store/hooks';

export function ContactsCard({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callNumber } = useExternalLinks();
  const { phoneRegion } = useMembership().practice;
  const hasContacts = patient.contacts.length > 0;
  return (
    <Card
      title={t('patients.contacts.title')}
      isList={hasContacts}
      action={
        <Button
          variant="text"
          label={t(hasContacts ? 'common.edit' : 'common.add')}
          onPress={() =>
            navigation.navigate('EditPatient', { patientId: patient.id, isContactsOnly: true })
          }
        />
      }
    >
      {!hasContacts && <AppText color="textMuted">{t('patients.contacts.empty')}</AppText>}
      <DividedList>
        {patient.contacts.map(({ role, name, phone }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={[formatContactRole(role), phone && formatPhoneNumber(phone, phoneRegion)]
              .filter(Boolean)
              .join(' · ')}
            leading={<Avatar name={name} />}
            trailing={
              phone && (
                <IconButton
                  icon={faPhone}
                  fill="primaryFill"
                  label={t('visit.actions.callPerson', { name })}
                  onPress={() => callNumber(phone)}
                />
              )
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}
