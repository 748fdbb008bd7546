import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, FormSheet, Icon, ListRow, Notice, useToast } from '../../components/common';
import { type SeriesScope, SeriesScopeControl } from '../../components/series/SeriesScopeControl';
import { useSeriesToast } from '../../components/series/useSeriesToast';
import { OverlapWarning } from '../../components/visits/OverlapWarning';
import type { Practitioner } from '../../domain/entities';
import { canReceiveVisits } from '../../domain/teamSchedule';
import { moveFollowingVisits } from '../../services/actions/seriesActions';
import { placeVisits, reassignVisit } from '../../services/actions/visitScheduleActions';
import { useMembership, useRunAction } from '../../store/hooks';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import type { SheetProps } from './sectionProps';

export function ChangePractitionerSheet({ detail, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showSeriesToast = useSeriesToast();
  const runAction = useRunAction();
  const user = useMembership().practitioner;
  const { data: practitioners } = useGetPractitionersQuery();
  const [assignee, setAssignee] = useState<Practitioner | null>(null);
  const [scope, setScope] = useState<SeriesScope>('visit');
  const { id: visitId, practitionerId, date, time, durationMin } = detail.visit;
  const candidates = practitioners?.filter(
    candidate => candidate.id !== practitionerId && canReceiveVisits(candidate, date),
  );

  async function assignVisit(): Promise<void> {
    if (!assignee) {
      return;
    }
    if (scope === 'following') {
      const snapshot = await runAction(moveFollowingVisits, {
        visitId,
        practitionerId: assignee.id,
      });
      onClose();
      showSeriesToast(snapshot, assignee.id);
      return;
    }
    const previousPlacements = await runAction(reassignVisit, {
      visitId,
      practitionerId: assignee.id,
    });
    onClose();
    showToast({
      message: t('visit.toasts.reassigned', { name: assignee.displayName }),
      // Taking a visit back from a colleague needs the planning right.
      onUndo: user.canPlan ? () => runAction(placeVisits, previousPlacements) : undefined,
    });
  }

  return (
    <FormSheet
      title={t('visit.actions.changePractitioner')}
      submitLabel={t('visit.schedule.assign')}
      isSubmitDisabled={!assignee}
      onSubmit={assignVisit}
      onClose={onClose}
    >
      <SeriesScopeControl visit={detail.visit} value={scope} onChange={setScope} />
      {scope === 'following' && !user.canPlan && (
        <Notice tone="warning" message={t('series.irreversibleHandOver')} />
      )}
      {candidates?.length === 0 && <Notice message={t('visit.schedule.noColleague')} />}
      <View role="radiogroup" aria-label={t('visit.actions.changePractitioner')}>
        {candidates?.map(candidate => (
          <ListRow
            key={candidate.id}
            role="radio"
            aria-checked={candidate.id === assignee?.id}
            title={
              candidate.id === user.id
                ? t('common.selfName', { name: candidate.displayName })
                : candidate.displayName
            }
            subtitle={candidate.authSubject ? undefined : t('visit.schedule.notJoined')}
            leading={<Avatar name={candidate.displayName} />}
            trailing={
              candidate.id === assignee?.id ? <Icon icon={faCircleCheck} size={22} /> : null
            }
            onPress={() => setAssignee(candidate)}
          />
        ))}
      </View>
      {assignee && (
        <OverlapWarning slot={{ visitId, practitionerId: assignee.id, date, time, durationMin }} />
      )}
    </FormSheet>
  );
}
