import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faFilePrescription } from '@fortawesome/free-solid-svg-icons/faFilePrescription';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isCareSuspended } from '../../domain/recurrence';
import { isOpenStatus } from '../../domain/visitStatus';
import { useFormatters } from '../../i18n/useFormatters';
import type { RoundItem } from '../../store/queries/roundQueries';
import { spacing } from '../../styles/tokens';
import { Tag } from '../common';
import { useSeriesLabels } from '../series/useSeriesLabels';
import { formatColleagueName } from './names';

interface Props {
  item: RoundItem;
  /** A row flags the highlighted notes and abridges the patient's alerts. A card shows both. */
  variant: 'row' | 'card';
}

export function VisitTags({ item, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatEnding } = useSeriesLabels();
  const { visit, patient, colleagueVisit } = item;
  const isOpen = isOpenStatus(item.displayedStatus);
  const hasInstruction = isOpen && item.nextVisitNotes.some(note => note.visitId !== visit.id);

  const tags = [
    (variant === 'card' || isOpen) && patient?.alerts && (
      <Tag
        key="alerts"
        tone="danger"
        icon={faTriangleExclamation}
        label={patient.alerts}
        numberOfLines={variant === 'row' ? 1 : undefined}
      />
    ),
    colleagueVisit && (
      <Tag
        key="colleague"
        tone="colleague"
        icon={faUserCheck}
        label={t('visit.tags.visitedByColleague', {
          name: formatColleagueName(colleagueVisit.practitionerName),
          time: colleagueVisit.completedAt && formatTime(colleagueVisit.completedAt),
        })}
      />
    ),
    variant === 'row' && hasInstruction && (
      <Tag
        key="instruction"
        tone="instruction"
        icon={faThumbtack}
        label={t('visit.tags.instruction')}
      />
    ),
    item.changedCareIndexes.length > 0 && (
      <Tag
        key="changed"
        tone="instruction"
        icon={faPen}
        label={t('carePlan.changedInstructions')}
      />
    ),
    ...item.endingCareItems.map(careItem => (
      <Tag
        key={careItem.id}
        tone="warning"
        icon={faFilePrescription}
        label={formatEnding(careItem)}
      />
    )),
    patient && isOpen && isCareSuspended(patient, visit.date) && (
      <Tag
        key="suspended"
        tone="warning"
        icon={faPause}
        label={t(patient.archivedAt ? 'patients.archive.tag' : 'patients.pause.title')}
      />
    ),
    item.isUnfinished && (
      <Tag
        key="unfinished"
        tone="warning"
        icon={faHourglassHalf}
        label={t('visit.tags.unfinished')}
      />
    ),
    visit.origin === 'unplanned' && (
      <Tag key="unplanned" tone="primary" icon={faBolt} label={t('visit.tags.unplanned')} />
    ),
    visit.isLateEntry && (
      <Tag key="lateEntry" icon={faClockRotateLeft} label={t('visit.tags.lateEntry')} />
    ),
  ].filter(Boolean);

  return tags.length > 0 && <View style={styles.tags}>{tags}</View>;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
});
