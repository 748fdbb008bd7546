import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { faCirclePlus } from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomSheet, Button, Card, IconText, useToast } from '../../components/common';
import { formatColleagueName, formatPatientName } from '../../components/visits/names';
import { groupBy } from '../../domain/collections';
import type { RoundSlot } from '../../domain/roundChanges';
import { useFormatters } from '../../i18n/useFormatters';
import { dismissRoundChanges } from '../../services/actions/roundChangeActions';
import { useRunAction } from '../../store/hooks';
import type { RoundChangeItem } from '../../store/queries/roundChangeQueries';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

const PREVIEW_COUNT = 3;

const TYPE_ICONS = { added: faCirclePlus, moved: faClock, removed: faCircleMinus };

/** What others added to, moved in or took from the user's rounds, until she dismisses it. */
export function RoundChangesCard({ items }: { items: readonly RoundChangeItem[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showError } = useToast();
  const runAction = useRunAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const title = t('round.changes.title');
  const summary = [...groupBy(items, item => item.type)]
    .map(([type, group]) => t(`round.changes.counts.${type}`, { count: group.length }))
    .join(' · ');
  const authorNames = new Set(
    items.flatMap(({ authorName }) => (authorName ? formatColleagueName(authorName) : [])),
  );

  function dismissChanges(): void {
    setIsSheetOpen(false);
    const changes = items.map(item => item.change);
    runAction(dismissRoundChanges, changes).catch(showError);
  }

  return (
    <Card testID="round-changes" style={[styles.card, { backgroundColor: colors.colleagueFill }]}>
      <View accessible role="alert" aria-live="polite">
        <AppText variant="heading" color="colleague">
          {title}
        </AppText>
        <AppText variant="bodyMedium">{summary}</AppText>
      </View>
      {items.slice(0, PREVIEW_COUNT).map(item => (
        <ChangeLine key={item.id} item={item} variant="caption" />
      ))}
      <View style={styles.actions}>
        <AppText variant="caption" color="colleague" style={styles.authors}>
          {authorNames.size > 0 &&
            t('round.changes.authors', { names: [...authorNames].join(', ') })}
        </AppText>
        {items.length > PREVIEW_COUNT && (
          <Button variant="text" label={t('common.seeAll')} onPress={() => setIsSheetOpen(true)} />
        )}
        <Button variant="text" label={t('round.changes.acknowledge')} onPress={dismissChanges} />
      </View>
      {isSheetOpen && (
        <BottomSheet
          title={title}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('round.changes.acknowledge')} onPress={dismissChanges} />}
        >
          {items.map(item => (
            <ChangeLine key={item.id} item={item} variant="body" />
          ))}
        </BottomSheet>
      )}
    </Card>
  );
}

interface LineProps {
  item: RoundChangeItem;
  variant: 'body' | 'caption';
}

function ChangeLine({ item, variant }: LineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const { type, slot, change, colleagueName } = item;
  const formatSlot = ({ date, time }: RoundSlot): string => `${formatDayInSentence(date)} ${time}`;

  function describeChange(): string {
    const name = formatColleagueName(colleagueName);
    if (type === 'added') {
      return colleagueName ? t('round.changes.addedFrom', { name }) : t('round.changes.added');
    }
    if (type === 'moved' && change.previous) {
      const isSameDate = change.previous.date === slot.date;
      return t('round.changes.moved', {
        slot: isSameDate ? change.previous.time : formatSlot(change.previous),
      });
    }
    if (change.current?.isCancelled) {
      return t('round.changes.cancelled');
    }
    return change.current ? t('round.changes.reassigned', { name }) : t('round.changes.deleted');
  }

  return (
    <IconText
      icon={TYPE_ICONS[type]}
      iconColor="colleague"
      variant={variant}
      text={`${formatPatientName(item.patient)}, ${formatSlot(slot)} · ${describeChange()}`}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 0, paddingTop: spacing.md },
  authors: { flexBasis: 120, flexGrow: 1 },
  actions: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.xs,
  },
});
