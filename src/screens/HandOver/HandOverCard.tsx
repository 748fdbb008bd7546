import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  Icon,
  IconButton,
  Notice,
  Tag,
  Touchable,
  useToast,
} from '../../components/common';
import { useExternalLinks } from '../../components/useExternalLinks';
import { formatColleagueName } from '../../components/visits/names';
import type { Instant } from '../../domain/civilDates';
import { useFormatters } from '../../i18n/useFormatters';
import { dismissHandOver, undoHandOver } from '../../services/actions/handOverActions';
import { HAND_OVER_UNDO_WINDOW_MS } from '../../services/actions/visitScheduleActions';
import { useMembership, useRunAction } from '../../store/hooks';
import type { HandOverItem } from '../../store/queries/handOverQueries';
import { useGetNow } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';

const STATUS_STYLES = {
  waiting: { tone: 'warning', icon: faHourglassHalf },
  sent: { tone: 'neutral', icon: faPaperPlane },
  received: { tone: 'success', icon: faCheckDouble },
  unassigned: { tone: 'danger', icon: faCircleExclamation },
} as const;

interface Props {
  item: HandOverItem;
  /** When a device of the recipient last synced, if known. */
  lastSyncedAt?: Instant;
  isLatest: boolean;
}

/** Only a hand-over that was just made starts expanded, so that cards leave room for the visits. */
export function HandOverCard({ item, lastSyncedAt, isLatest }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDayInSentence, formatRelativeDateTime } = useFormatters();
  const { callNumber } = useExternalLinks();
  const { showError } = useToast();
  const runAction = useRunAction();
  const getNow = useGetNow();
  const { canPlan } = useMembership().practitioner;
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();

  const { handOver, status, recipient, source, plannedCount, unassignedCount } = item;
  const name = formatColleagueName(recipient?.displayName ?? null);
  const sourceName = formatColleagueName(source?.displayName ?? null);
  const phone = recipient?.phone;
  const ageMs = Date.parse(getNow()) - Date.parse(handOver.createdAt);
  const canUndo = plannedCount > 0 && (canPlan || ageMs <= HAND_OVER_UNDO_WINDOW_MS);
  const isExpanded = isExpandedByUser ?? (isLatest && ageMs <= HAND_OVER_UNDO_WINDOW_MS);
  const isUnconfirmed = status === 'waiting' || status === 'sent';
  const details = [
    t(`handOver.details.${status}`, {
      name,
      time: handOver.receivedAt && formatRelativeDateTime(handOver.receivedAt),
    }),
    status === 'sent' &&
      lastSyncedAt &&
      t('handOver.lastSync', { time: formatRelativeDateTime(lastSyncedAt) }),
    isUnconfirmed && !phone && t('handOver.noPhone', { name }),
  ];

  return (
    <Card testID="hand-over" style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpandedByUser(!isExpanded)}
          style={styles.toggle}
        >
          <Icon icon={isExpanded ? faChevronDown : faChevronRight} color="textMuted" size={14} />
          <View style={styles.title}>
            <AppText variant="heading">
              {t('handOver.summary', { count: handOver.visits.length, name })}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('handOver.origin', {
                name: sourceName,
                days: handOver.dates.map(formatDayInSentence).join(', '),
              })}
            </AppText>
            {!isExpanded && (
              <Tag {...STATUS_STYLES[status]} label={t(`handOver.statuses.${status}`)} />
            )}
          </View>
        </Touchable>
        {phone ? (
          <IconButton
            icon={faPhone}
            fill="primaryFill"
            label={t('visit.actions.callPerson', { name })}
            onPress={() => callNumber(phone)}
          />
        ) : null}
      </View>
      {isExpanded && (
        <Notice
          {...STATUS_STYLES[status]}
          title={t(`handOver.statuses.${status}`)}
          message={details.filter(Boolean).join(' ')}
        />
      )}
      {status !== 'unassigned' && unassignedCount > 0 && (
        <Notice
          tone="warning"
          message={t('handOver.unassignedVisits', { count: unassignedCount, name })}
        />
      )}
      {isExpanded && (
        <View style={styles.actions}>
          {canUndo && (
            <Button
              variant="text"
              label={t('handOver.takeBack')}
              onPress={() => setIsConfirmingUndo(true)}
            />
          )}
          <Button
            variant="text"
            label={t('handOver.dismiss')}
            onPress={() => runAction(dismissHandOver, handOver).catch(showError)}
          />
        </View>
      )}
      {isConfirmingUndo && (
        <ConfirmDialog
          title={t('handOver.takeBackTitle')}
          message={t('handOver.takeBackMessage', { count: plannedCount, name: sourceName })}
          confirmLabel={t('handOver.takeBack')}
          onCancel={() => setIsConfirmingUndo(false)}
          onConfirm={() => {
            setIsConfirmingUndo(false);
            runAction(undoHandOver, handOver).catch(showError);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  toggle: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: -spacing.sm },
});
