import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import type { RoundItem } from '../../store/queries/roundQueries';
import { useRoundAlerts } from './useRoundAlerts';

interface Props {
  unfinishedItems: readonly RoundItem[];
  onOpenVisit(visitId: string): void;
}

/** Several alerts collapse into one notice that names them, so that the next visit stays in view. */
export function RoundAlerts({ unfinishedItems, onOpenVisit }: Props): ReactNode {
  const { t } = useTranslation();
  const alerts = useRoundAlerts(unfinishedItems, onOpenVisit);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = alerts.length > 1;
  const titles = new Set(alerts.map(alert => alert.title));

  return (
    <>
      {isCollapsible && (
        <Notice
          tone={alerts.some(alert => alert.isDanger) ? 'danger' : 'warning'}
          message={
            isExpanded ? t('round.alerts.count', { count: alerts.length }) : [...titles].join('\n')
          }
          action={{
            label: t(isExpanded ? 'round.alerts.hide' : 'round.alerts.show'),
            onPress: () => setIsExpanded(!isExpanded),
          }}
        />
      )}
      {(isExpanded || !isCollapsible) &&
        alerts.map(({ id, content }) => <Fragment key={id}>{content}</Fragment>)}
    </>
  );
}
