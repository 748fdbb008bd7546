import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Icon, ListRow } from '../../components/common';
import type { ImportProblem } from '../../services/api/connectorApi';
import { formatProblemCause, formatProblemSource } from './problemText';

const COLLAPSED_COUNT = 5;
const TONE_ICONS = { danger: faCircleXmark, warning: faTriangleExclamation };

interface Props {
  title: string;
  tone: keyof typeof TONE_ICONS;
  problems: readonly ImportProblem[];
  /** Can exceed the number of `problems`, which the server limits. */
  totalCount: number;
}

export function ProblemsCard({ title, tone, problems, totalCount }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(problems.length <= COLLAPSED_COUNT);
  if (totalCount === 0) {
    return null;
  }
  const unlistedCount = totalCount - problems.length;
  return (
    <Card isList title={title}>
      {(isExpanded ? problems : problems.slice(0, COLLAPSED_COUNT)).map((problem, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow
            leading={<Icon icon={TONE_ICONS[tone]} color={tone} size={20} />}
            title={formatProblemSource(t, problem)}
            subtitle={formatProblemCause(t, problem)}
          />
        </Fragment>
      ))}
      {!isExpanded && (
        <Button label={t('common.seeAll')} variant="text" onPress={() => setIsExpanded(true)} />
      )}
      {isExpanded && unlistedCount > 0 && (
        <ListRow title={t('connector.unlisted', { count: unlistedCount })} />
      )}
    </Card>
  );
}
