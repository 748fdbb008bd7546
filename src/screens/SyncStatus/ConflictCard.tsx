import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ButtonRow } from '../../components/common';
import { formatColleagueName } from '../../components/visits/names';
import type { Fields } from '../../domain/changes';
import { getConflictSubject, getReapplyError } from '../../domain/conflicts';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { reapplyLosingEdit } from '../../services/actions/conflictActions';
import { dismissConflict } from '../../services/actions/syncReviewActions';
import { useMembership } from '../../store/hooks';
import type { ConflictItem } from '../../store/queries/syncQueries';
import { useToday } from '../../store/useToday';
import { ReviewCard } from './ReviewCard';
import { useConflictTitle } from './useConflictTitle';
import { useDescribeFields } from './useDescribeFields';
import { useReviewAction } from './useReviewAction';
import { VersionBox } from './VersionBox';

/** An edit of the user's that lost: hers beside the one that was kept. */
export function ConflictCard({ item }: { item: ConflictItem }): ReactNode {
  const { t } = useTranslation();
  const member = useMembership();
  const today = useToday();
  const title = useConflictTitle(item);
  const describeFields = useDescribeFields();
  const { formatRecentTime } = useFormatters();
  const { isBusy, runReviewAction } = useReviewAction();

  const { conflict, visit } = item;
  const { id: conflictId, losingValues, winningValues, winningAuthorId } = conflict;
  const subject = getConflictSubject(conflict);
  const reapplyError = getReapplyError(conflict, visit, member, today);
  const name = getWinnerName();

  function getWinnerName(): string {
    if (winningAuthorId === member.practitioner.id) {
      return t('syncStatus.authors.otherDevice');
    }
    return winningAuthorId
      ? formatColleagueName(item.winningAuthorName)
      : t('syncStatus.authors.software');
  }

  /** Describes the fields in which `values` differs. The sentence above names those of a visit. */
  function describeDifference(values: Fields, otherValues: Fields): string {
    const lines = describeFields(values)
      .filter(
        ({ name: field }) =>
          field === 'time' || JSON.stringify(values[field]) !== JSON.stringify(otherValues[field]),
      )
      .filter(({ isEmpty }) => !isEmpty || subject === 'other')
      .map(({ label, text }) => (subject === 'other' ? `${label} · ${text}` : text));
    return lines.join('\n') || t('syncStatus.values.changed');
  }

  function getKeepLabel(): string {
    if (reapplyError) {
      return t('syncStatus.conflict.acknowledge');
    }
    return subject === 'time'
      ? t('syncStatus.conflict.keepTime', { time: winningValues.time })
      : t('syncStatus.conflict.keep');
  }

  return (
    <ReviewCard title={title} subtitle={t(`syncStatus.conflict.${subject}`, { name })}>
      <ButtonRow>
        <VersionBox
          tone="neutral"
          caption={t('syncStatus.conflict.mine', {
            time: formatRecentTime(conflict.losingUpdatedAt),
          })}
          text={describeDifference(losingValues, winningValues)}
          // Free text stays easy to read, since the user may want to enter it again.
          isStruckOut={subject !== 'other' && subject !== 'deleted'}
        />
        <VersionBox
          tone="success"
          caption={t('syncStatus.conflict.kept', {
            name,
            time: formatRecentTime(conflict.winningUpdatedAt),
          })}
          text={describeDifference(winningValues, losingValues)}
        />
      </ButtonRow>
      {reapplyError && subject !== 'deleted' && subject !== 'status' && (
        <AppText variant="caption" color="textMuted">
          {getErrorMessage(reapplyError)}
        </AppText>
      )}
      <ButtonRow>
        {!reapplyError && (
          <Button
            variant="secondary"
            label={t(
              subject === 'time' ? 'syncStatus.conflict.useMyTime' : 'syncStatus.conflict.useMine',
            )}
            isDisabled={isBusy}
            onPress={() =>
              runReviewAction(reapplyLosingEdit, { conflictId }, t('syncStatus.conflict.reapplied'))
            }
          />
        )}
        <Button
          label={getKeepLabel()}
          isDisabled={isBusy}
          onPress={() => runReviewAction(dismissConflict, { conflictId })}
        />
      </ButtonRow>
    </ReviewCard>
  );
}
