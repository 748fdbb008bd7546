import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, ListRow } from '../../components/common';
import { UploadRow } from '../../components/media/UploadRow';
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
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ListRow {...describeChange(item)} subtitle={formatRecentTime(item.queuedAt)} />
        </Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('syncStatus.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {uploads.map((upload, index) => (
        <Fragment key={upload.id}>
          {index + items.length > 0 && <Divider />}
          <UploadRow upload={upload} />
        </Fragment>
      ))}
    </Card>
  );
}
