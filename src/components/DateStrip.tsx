import { type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { addCivilDays, type CivilDate } from '../domain/civilDates';
import { capitalize } from '../i18n/formatters';
import { useFormatters } from '../i18n/useFormatters';
import { useToday } from '../store/useToday';
import { useTheme } from '../styles/theme';
import { radii, sizes, spacing } from '../styles/tokens';
import { AppText, Touchable, useIsTwoPane } from './common';

const VISIBLE_DAY_COUNT = 7;
const DAYS_AROUND_ANCHOR = 90;
const MAX_FONT_SCALE = 1.3;

interface Props {
  /** The strip opens with this date second, and scrolls three months either way. */
  anchorDate: CivilDate;
  selectedDate: CivilDate;
  onSelect(date: CivilDate): void;
}

/** A row of days for a `TabHeader`. Give it a new `key` to return to `anchorDate`. */
export function DateStrip({ anchorDate, selectedDate, onSelect }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const headerWidth = useIsTwoPane() ? sizes.listPaneWidth : width;
  const dayWidth = (headerWidth - 2 * spacing.md) / VISIBLE_DAY_COUNT;
  const dates = useMemo(
    () =>
      Array.from({ length: 2 * DAYS_AROUND_ANCHOR }, (_, index) =>
        addCivilDays(anchorDate, index - DAYS_AROUND_ANCHOR),
      ),
    [anchorDate],
  );
  return (
    <FlatList
      key={dayWidth}
      horizontal
      data={dates}
      extraData={selectedDate}
      keyExtractor={date => date}
      renderItem={({ item: date }) => (
        <Day
          date={date}
          width={dayWidth}
          isSelected={date === selectedDate}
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
  onPress(): void;
}

function Day({ date, width, isSelected, onPress }: DayProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isToday = useToday() === date;
  const color = isSelected ? 'header' : 'onHeader';
  return (
    <Touchable
      aria-label={formatDate(date, 'long')}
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more width than a small phone has between the header's margins.
  strip: { flexGrow: 0, marginHorizontal: -spacing.xs },
  day: { paddingHorizontal: 2 },
  tile: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    paddingVertical: spacing.xs,
  },
});
