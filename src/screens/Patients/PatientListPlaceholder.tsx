import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faFileCircleCheck } from '@fortawesome/free-solid-svg-icons/faFileCircleCheck';
import { faHospitalUser } from '@fortawesome/free-solid-svg-icons/faHospitalUser';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { useAppSelector, useMembership } from '../../store/hooks';
import type { PatientFilter, PatientListItem } from '../../store/queries/patientCareQueries';

export const PATIENT_FILTERS: readonly PatientFilter[] = ['active', 'toRenew', 'archived'];

const EMPTY_ICONS = { active: faHospitalUser, toRenew: faFileCircleCheck, archived: faBoxArchive };

interface Props {
  lists: Record<PatientFilter, PatientListItem[]>;
  filter: PatientFilter;
  text: string;
  onChangeFilter(filter: PatientFilter): void;
}

/** Says why the list of `filter` is empty. */
export function PatientListPlaceholder({ lists, filter, text, onChangeFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canPlan } = useMembership().practitioner;
  const isFirstSyncComplete = useAppSelector(state => state.sync.isFirstSyncComplete);
  if (!isFirstSyncComplete) {
    return <EmptyState icon={faCloudArrowDown} title={t('patients.downloading')} />;
  }
  if (text.trim() === '') {
    const importAction = {
      label: t('connector.import.title'),
      onPress: () => navigation.navigate('ConnectorImport'),
    };
    return (
      <EmptyState
        icon={EMPTY_ICONS[filter]}
        title={t(`patients.empty.${filter}.title`)}
        message={t(`patients.empty.${filter}.message`)}
        action={canPlan && filter === 'active' ? importAction : undefined}
      />
    );
  }
  const matchingFilter = PATIENT_FILTERS.find(other => lists[other].length > 0);
  return (
    <EmptyState
      icon={faMagnifyingGlass}
      title={t('patientForm.noMatch', { text: text.trim() })}
      message={matchingFilter ? undefined : t('patients.noMatchHint')}
      action={
        matchingFilter && {
          label: t('patients.showMatches', { filter: t(`patients.filters.${matchingFilter}`) }),
          onPress: () => onChangeFilter(matchingFilter),
        }
      }
    />
  );
}
