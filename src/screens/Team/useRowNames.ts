import { useTranslation } from 'react-i18next';
import { formatColleagueName } from '../../components/visits/names';
import type { Practitioner } from '../../domain/entities';
import { useMembership } from '../../store/hooks';
import type { Schedule } from '../../store/queries/teamQueries';

/** Returns a function that gives a first name, or the full name where two rows share the first. */
export function useRowNames({ rows }: Schedule): (practitioner: Practitioner) => string {
  const { t } = useTranslation();
  const userId = useMembership().practitioner.id;
  return ({ id, displayName }) => {
    const firstName = formatColleagueName(displayName);
    const isAmbiguous = rows.some(
      row => row.id !== id && formatColleagueName(row.practitioner.displayName) === firstName,
    );
    const name = isAmbiguous ? displayName : firstName;
    return id === userId ? t('common.selfName', { name }) : name;
  };
}
