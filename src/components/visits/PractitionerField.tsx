import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canReceiveVisits } from '../../domain/teamSchedule';
import { useMembership } from '../../store/hooks';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { SelectField } from '../common';

interface Props {
  value: string;
  onChange(practitionerId: string): void;
  /** Offers no one whose access ends before this date. */
  date?: string;
  hint?: string;
  isDisabled?: boolean;
}

/** Chooses among the practitioners who can be given a visit. */
export function PractitionerField({ date = '', ...selectProps }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useMembership().practitioner;
  const { data: practitioners = [user] } = useGetPractitionersQuery();
  const options = practitioners
    .filter(candidate => candidate.id === selectProps.value || canReceiveVisits(candidate, date))
    .map(({ id, displayName }) => ({
      value: id,
      label: id === user.id ? t('common.selfName', { name: displayName }) : displayName,
    }));
  return (
    <SelectField {...selectProps} label={t('newAppointment.practitioner')} options={options} />
  );
}
