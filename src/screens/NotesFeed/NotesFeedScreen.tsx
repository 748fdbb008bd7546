import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { FlashList, type ViewToken } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BackHeader,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
  SegmentedControl,
  useToast,
} from '../../components/common';
import { formatPatientName } from '../../components/visits/names';
import type { RootScreenProps } from '../../routes/types';
import { markNotesRead } from '../../services/actions/noteActions';
import { useAppSelector, useRunAction } from '../../store/hooks';
import { type FeedItem, useGetNotesFeedQuery } from '../../store/queries/notesFeedQueries';
import { useToday } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';
import { FeedCard } from './FeedCard';

const PAGE_SIZE = 50;

/** A note is read once it has been whole on screen, or has filled half of it, for a moment. */
const VIEWABILITY_CONFIG = { minimumViewTime: 800, viewAreaCoveragePercentThreshold: 50 };

export function NotesFeedScreen({ navigation, route }: RootScreenProps<'NotesFeed'>): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const runAction = useRunAction();
  const today = useToday();
  const isFirstSyncComplete = useAppSelector(state => state.sync.isFirstSyncComplete);
  const patientId = route.params?.patientId;
  const [olderNoteLimit, setOlderNoteLimit] = useState(PAGE_SIZE);
  const [filter, setFilter] = useState<'all' | 'new'>('all');
  // A note that is read here keeps its mark until the user leaves, so that nothing shifts.
  const [justReadIds, setJustReadIds] = useState<ReadonlySet<string>>(new Set());
  const { data: feed, error, refetch } = useGetNotesFeedQuery({ patientId, today, olderNoteLimit });

  const items = feed?.items ?? [];
  const isNew = (item: FeedItem): boolean => item.isUnread || justReadIds.has(item.id);
  const newItems = items.filter(isNew);
  const isFiltered = filter === 'new' && newItems.length > 0;

  const markViewedNotesRead = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FeedItem>[] }) => {
      const noteIds = viewableItems.filter(({ item }) => item?.isUnread).map(({ item }) => item.id);
      if (noteIds.length > 0) {
        setJustReadIds(ids => new Set([...ids, ...noteIds]));
        // If this fails the notes stay unread, which is the safe outcome.
        runAction(markNotesRead, { noteIds }).catch(() => {});
      }
    },
    [runAction],
  );

  const openPatientFeed = useCallback(
    (id: string) => navigation.push('NotesFeed', { patientId: id }),
    [navigation],
  );

  function markAllNotesRead(): void {
    runAction(markNotesRead, { noteIds: newItems.map(item => item.id) })
      .then(() => setJustReadIds(new Set()))
      .catch(showError);
  }

  function renderContent(): ReactNode {
    if (!feed) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    }
    if (items.length === 0) {
      return isFirstSyncComplete ? (
        <EmptyState
          icon={faComments}
          title={t('notesFeed.empty.title')}
          message={t('notesFeed.empty.message')}
        />
      ) : (
        <LoadingState message={t('round.firstSync')} />
      );
    }
    return (
      <View style={styles.column}>
        {newItems.length > 0 && (
          <View style={styles.filter}>
            <SegmentedControl<typeof filter>
              options={[
                { value: 'all', label: t('notesFeed.all') },
                { value: 'new', label: t('notesFeed.new', { count: newItems.length }) },
              ]}
              value={filter}
              onChange={setFilter}
            />
          </View>
        )}
        <FlashList
          // Viewability is tracked by index, so another set of items needs a new list.
          key={String(isFiltered)}
          data={isFiltered ? newItems : items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <FeedCard
              item={item}
              isNew={isNew(item)}
              onOpenPatient={patientId ? undefined : openPatientFeed}
            />
          )}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={markViewedNotesRead}
          onEndReached={() =>
            feed.hasMore && !isFiltered && setOlderNoteLimit(olderNoteLimit + PAGE_SIZE)
          }
          maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.lg }}
          contentContainerStyle={styles.listContent}
        />
      </View>
    );
  }

  const patientName = patientId && items[0] && formatPatientName(items[0].patient);
  const header = (
    <BackHeader
      title={[t('notesFeed.title'), patientName].filter(Boolean).join(' · ')}
      actions={
        newItems.length > 0 && (
          <IconButton
            icon={faCheckDouble}
            color="onHeader"
            label={t('notesFeed.markAllRead')}
            onPress={markAllNotesRead}
          />
        )
      }
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', flex: 1, maxWidth: sizes.maxContentWidth, width: '100%' },
  filter: { paddingBottom: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  listContent: { paddingVertical: spacing.sm },
});
