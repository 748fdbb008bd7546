import { faExclamation } from '@fortawesome/free-solid-svg-icons/faExclamation';
import { type ReactNode, type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable, useIsTwoPane } from '../../components/common';
import { addCivilDays, type CivilDate } from '../../domain/civilDates';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';

const VISIBLE_DAY_COUNT = 7;
const DAYS_AROUND_ANCHOR = 90;
const MAX_FONT_SCALE = 1.3;

export interface DateStripHandle {
  showDate(date: CivilDate): void;
}

interface Props {
  ref: Ref<DateStripHandle>;
  selectedDate: CivilDate;
  missedCounts: Record<CivilDate, number> | undefined;
  onSelect(date: CivilDate): void;
}

/** A row of days. It opens with its anchor date second, and scrolls three months either way. */
export function DateStrip({ ref, selectedDate, missedCounts, onSelect }: Props): ReactNode {
  const [anchor, setAnchor] = useState({ date: selectedDate, jumpCount: 0 });
  useImperativeHandle(ref, () => ({
    showDate: date => setAnchor({ date, jumpCount: anchor.jumpCount + 1 }),
  }));
  const { width } = useWindowDimensions();
  const headerWidth = useIsTwoPane() ? sizes.listPaneWidth : width;
  const dayWidth = (headerWidth - 2 * spacing.md) / VISIBLE_DAY_COUNT;
  const dates = useMemo(
    () =>
      Array.from({ length: 2 * DAYS_AROUND_ANCHOR }, (_, index) =>
        addCivilDays(anchor.date, index - DAYS_AROUND_ANCHOR),
      ),
    [anchor.date],
  );
  return (
    <FlatList
      key={`${dayWidth}/${anchor.jumpCount}`}
      horizontal
      data={dates}
      keyExtractor={date => date}
      renderItem={({ item: date }) => (
        <Day
          date={date}
          width={dayWidth}
          isSelected={date === selectedDate}
          missedCount={missedCounts?.[date]}
          onPress={() => onSelect(date)}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: dayWidth, offset: index * dayWidth })}
      initialScrollIndex={DAYS_AROUND_ANCHOR - 1}
      initialNumToRender={VISIBLE_DAY_COUNT}
      windowSize={3}
      snapToInterval={dayWidth}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    />
  );
}

interface DayProps {
  date: CivilDate;
  width: number;
  isSelected: boolean;
  missedCount: number | undefined;
  onPress(): void;
}

function Day({ date, width, isSelected, missedCount, onPress }: DayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isToday = useToday() === date;
  const label = formatDate(date, 'long');
  const color = isSelected ? 'header' : 'onHeader';
  return (
    <Touchable
      aria-label={
        missedCount ? `${label}, ${t('round.missedVisits', { count: missedCount })}` : label
      }
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.day, { width }]}
    >
      <View
        style={[
          styles.tile,
          { borderColor: isToday || isSelected ? colors.onHeader : colors.header },
          { backgroundColor: isSelected ? colors.onHeader : colors.header },
        ]}
      >
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {capitalize(formatDate(date, 'weekday').replace('.', ''))}
        </AppText>
        <AppText variant="heading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(date, 'dayOfMonth')}
        </AppText>
      </View>
      {missedCount !== undefined && (
        <View
          style={[styles.badge, { backgroundColor: colors.dangerFill, borderColor: colors.header }]}
        >
          <Icon icon={faExclamation} color="danger" size={9} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more width than a small phone has between the header's margins.
  strip: { flexGrow: 0, marginHorizontal: -spacing.xs },
  day: { paddingHorizontal: 2 },
  badge: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    bottom: 0,
    height: 15,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    width: 15,
  },
  tile: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    paddingVertical: spacing.xs,
  },
});
