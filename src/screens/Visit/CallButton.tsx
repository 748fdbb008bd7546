import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../components/common';
import { useExternalLinks } from '../../components/useExternalLinks';
import { getPatientName, type Patient } from '../../domain/entities';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useMembership } from '../../store/hooks';

/** Calls the patient, or offers a choice when she has contacts with a phone number. */
export function CallButton({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const { callNumber } = useExternalLinks();
  const { phoneRegion } = useMembership().practice;
  const [isChoosing, setIsChoosing] = useState(false);
  const people = [{ name: getPatientName(patient), phone: patient.phone }, ...patient.contacts];
  const actions = people.flatMap(({ name, phone }) =>
    phone
      ? [
          {
            label: name,
            description: formatPhoneNumber(phone, phoneRegion),
            icon: faPhone,
            onPress: () => callNumber(phone),
          },
        ]
      : [],
  );

  const [firstAction] = actions;
  if (!firstAction) {
    return null;
  }
  const isDirectCall = actions.length === 1 && Boolean(patient.phone);
  return (
    <>
      <IconButton
        icon={faPhone}
        fill="primaryFill"
        label={
          isDirectCall
            ? t('visit.actions.callPerson', { name: firstAction.label })
            : t('visit.actions.call')
        }
        onPress={isDirectCall ? firstAction.onPress : () => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={t('visit.actions.call')}
          actions={actions}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
