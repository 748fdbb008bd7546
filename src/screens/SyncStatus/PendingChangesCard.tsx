import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DividedList, ListRow } from '../../components/common';
import { UploadRow } from '../../components/media/UploadRow';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { Upload } from '../../store/queries/mediaQueries';
import type { QueueItem } from '../../store/queries/syncQueries';
import { describeChange } from './describeChange';

/** A few days offline queue hundreds of changes, which would slow the screen's first render. */
const PAGE_SIZE = 30;

interface Props {
  items: readonly QueueItem[];
  uploads: readonly Upload[];
}

export function PendingChangesCard({ items, uploads }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card isList>
      <DividedList>
        {items.slice(0, visibleCount).map(item => (
          <ListRow
            key={item.id}
            {...describeChange(item)}
            subtitle={capitalize(formatRecentTime(item.queuedAt))}
          />
        ))}
        {items.length > visibleCount && (
          <Button
            variant="text"
            label={t('syncStatus.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {uploads.map(upload => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </DividedList>
    </Card>
  );
}
