import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DividedList, Icon, ListRow } from '../../components/common';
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
      <DividedList>
        {(isExpanded ? problems : problems.slice(0, COLLAPSED_COUNT)).map((problem, index) => (
          <ListRow
            key={index}
            leading={<Icon icon={TONE_ICONS[tone]} color={tone} size={20} />}
            title={formatProblemSource(t, problem)}
            subtitle={formatProblemCause(t, problem)}
          />
        ))}
      </DividedList>
      {!isExpanded && (
        <Button label={t('common.seeAll')} variant="text" onPress={() => setIsExpanded(true)} />
      )}
      {isExpanded && unlistedCount > 0 && (
        <ListRow title={t('connector.unlisted', { count: unlistedCount })} />
      )}
    </Card>
  );
}
