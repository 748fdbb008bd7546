import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BackHeader,
  Button,
  ButtonRow,
  Card,
  ChoiceChips,
  DateField,
  Notice,
  Screen,
  SelectField,
} from '../../components/common';
import { useMembership, useSyncState } from '../../store/hooks';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { useToday } from '../../store/useToday';
import { getPeriod, getPeriodError, PERIOD_NAMES, type PeriodName } from './billingPeriods';
import { useBillingShare } from './useBillingShare';

const WHOLE_TEAM = 'team';

export function BillingScreen(): ReactNode {
  const { t } = useTranslation();
  const { practitioner: user } = useMembership();
  const today = useToday();
  const { offlineSince, pendingCount } = useSyncState();
  const { data: practitioners = [user] } = useGetPractitionersQuery();
  const { isPreparing, shareSpreadsheet } = useBillingShare();
  const [selectedId, setSelectedId] = useState(user.id);
  const [periodName, setPeriodName] = useState<PeriodName | null>('thisMonth');
  const [customPeriod, setCustomPeriod] = useState(() => getPeriod('thisMonth', today));

  const period = periodName ? getPeriod(periodName, today) : customPeriod;
  const periodError = getPeriodError(period);
  const practitionerId = selectedId === WHOLE_TEAM ? undefined : selectedId;
  const practitionerOptions = practitioners.map(({ id, displayName }) => ({
    value: id,
    label: id === user.id ? t('common.selfName', { name: displayName }) : displayName,
  }));

  function changeDate(name: 'startDate' | 'endDate', date: string): void {
    setCustomPeriod({ ...period, [name]: date });
    setPeriodName(null);
  }

  return (
    <Screen
      header={<BackHeader title={t('connector.billing.title')} />}
      footer={
        <Button
          label={t('connector.billing.share')}
          icon={faShareNodes}
          isDisabled={periodError !== null}
          isLoading={isPreparing}
          onPress={() => shareSpreadsheet({ ...period, practitionerId })}
        />
      }
    >
      {offlineSince && <Notice tone="warning" message={t('connector.billing.offline')} />}
      {!offlineSince && pendingCount > 0 && (
        <Notice tone="warning" message={t('connector.billing.pending', { count: pendingCount })} />
      )}
      <Card>
        <AppText color="textMuted">{t('connector.billing.intro')}</AppText>
        {user.canPlan && (
          <SelectField<string>
            label={t('connector.billing.practitioner')}
            options={[
              ...practitionerOptions,
              { value: WHOLE_TEAM, label: t('connector.billing.wholeTeam') },
            ]}
            value={selectedId}
            onChange={setSelectedId}
          />
        )}
        <ChoiceChips<PeriodName>
          label={t('connector.billing.period')}
          options={PERIOD_NAMES.map(name => ({
            value: name,
            label: t(`connector.billing.periods.${name}`),
          }))}
          value={periodName}
          onChange={setPeriodName}
        />
        <ButtonRow>
          <DateField
            label={t('connector.billing.startDate')}
            value={period.startDate}
            onChange={date => changeDate('startDate', date)}
          />
          <DateField
            label={t('connector.billing.endDate')}
            value={period.endDate}
            error={periodError ? t(`connector.billing.errors.${periodError}`) : undefined}
            onChange={date => changeDate('endDate', date)}
          />
        </ButtonRow>
      </Card>
      <Notice message={t('connector.billing.confidential')} />
    </Screen>
  );
}
