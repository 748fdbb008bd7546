import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice } from '../../components/common';
import type { Fields } from '../../domain/changes';
import { useFormatters } from '../../i18n/useFormatters';
import { dismissConflict } from '../../services/actions/syncReviewActions';
import type { ConflictItem } from '../../store/queries/syncQueries';
import { ReviewCard } from './ReviewCard';
import { useConflictTitle } from './useConflictTitle';
import { useDescribeFields } from './useDescribeFields';
import { useReviewAction } from './useReviewAction';
import { VersionBox } from './VersionBox';

/** A completion that the server kept as a separate visit, beside the visit that it was meant for. */
export function DoubleCareCard({ item }: { item: ConflictItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useConflictTitle(item);
  const describeFields = useDescribeFields();
  const { formatRecentTime } = useFormatters();
  const { isBusy, runReviewAction } = useReviewAction();
  const { id: conflictId, entityId, separateVisitId, losingValues, winningValues } = item.conflict;

  function renderVisit({ practitionerId, status, time, completedAt }: Fields): ReactNode {
    const [practitioner, ...details] = describeFields({ practitionerId, time, status });
    return (
      <VersionBox
        tone="neutral"
        caption={practitioner?.text ?? ''}
        text={
          typeof completedAt === 'string'
            ? t('syncStatus.doubleCare.completedAt', { time: formatRecentTime(completedAt) })
            : details.map(({ text }) => text).join(' · ')
        }
      />
    );
  }

  return (
    <ReviewCard title={title} subtitle={t('syncStatus.doubleCare.summary')}>
      <Notice
        tone="danger"
        title={t('syncStatus.doubleCare.title')}
        message={t('syncStatus.doubleCare.message')}
      />
      <ButtonRow>
        {renderVisit(winningValues)}
        {renderVisit(losingValues)}
      </ButtonRow>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('syncStatus.doubleCare.openVisit')}
          onPress={() =>
            navigation.navigate('VisitDetail', { visitId: separateVisitId ?? entityId })
          }
        />
        <Button
          label={t('syncStatus.doubleCare.checked')}
          isDisabled={isBusy}
          onPress={() => runReviewAction(dismissConflict, { conflictId })}
        />
      </ButtonRow>
    </ReviewCard>
  );
}
