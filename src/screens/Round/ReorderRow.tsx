import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faGripVertical } from '@fortawesome/free-solid-svg-icons/faGripVertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconButton } from '../../components/common';
import { formatPatientName } from '../../components/visits/names';
import type { RoundItem } from '../../store/queries/roundQueries';
import { spacing } from '../../styles/tokens';

const DRAG_DELAY_MS = 150;

interface Props {
  item: RoundItem;
  isFirst: boolean;
  isLast: boolean;
  onStartDrag(): void;
  onMove(offset: -1 | 1): void;
}

export function ReorderRow({ item, isFirst, isLast, onStartDrag, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const name = formatPatientName(item.patient);
  return (
    <Card testID="reorder-row" style={styles.row}>
      <Pressable
        tabIndex={-1}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={onStartDrag}
        style={styles.handle}
      >
        <Icon icon={faGripVertical} color="textMuted" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {[item.visit.time, item.patient?.address].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon={faArrowUp}
        label={t('round.reorder.moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={faArrowDown}
        label={t('round.reorder.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 0, padding: spacing.xs },
  handle: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
  },
  text: { flex: 1 },
});
