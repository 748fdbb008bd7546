import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import type { CivilDate } from '../../domain/civilDates';
import type { Practitioner } from '../../domain/entities';
import { canReceiveVisits } from '../../domain/teamSchedule';
import { useMembership } from '../../store/hooks';
import { useToday } from '../../store/useToday';

interface Props {
  practitioner: Practitioner;
  date: CivilDate;
}

/** Renders nothing unless the user may add a visit to that practitioner's day. */
export function NewAppointmentButton({ practitioner, date }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useMembership().practitioner;
  const today = useToday();
  const practitionerId = practitioner.id;
  const canEditDay = user.canPlan || practitionerId === user.id;
  if (!canEditDay || date < today || !canReceiveVisits(practitioner, date)) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon={faPlus}
      label={t('round.newAppointment')}
      onPress={() => navigation.navigate('NewAppointment', { practitionerId, date })}
    />
  );
}
