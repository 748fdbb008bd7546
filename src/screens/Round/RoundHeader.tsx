import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, DateTimePrompt, IconButton, TabHeader, Touchable } from '../../components/common';
import { DateStrip } from '../../components/DateStrip';
import type { CivilDate } from '../../domain/civilDates';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';

interface Props {
  title?: string;
  date: CivilDate;
  onChange(date: CivilDate): void;
}

export function RoundHeader({ title, date, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [jump, setJump] = useState<{ date: CivilDate | null; count: number }>({
    date: null,
    count: 0,
  });
  const anchorDate = jump.date ?? today;

  function jumpToDate(newDate: CivilDate): void {
    setJump({ date: newDate === today ? null : newDate, count: jump.count + 1 });
    onChange(newDate);
  }

  return (
    <TabHeader
      title={title ?? t('round.title')}
      actions={
        <View style={styles.calendarButton}>
          <IconButton
            icon={faCalendarDays}
            iconSize={18}
            color="onHeader"
            label={t('round.chooseDate')}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      }
    >
      <DateStrip
        key={`${anchorDate}/${jump.count}`}
        anchorDate={anchorDate}
        selectedDate={date}
        onSelect={onChange}
      />
      {date !== today && (
        <View style={styles.otherDay}>
          <AppText color="onHeader" style={styles.date}>
            {capitalize(formatDate(date, 'long'))}
          </AppText>
          <Touchable onPress={() => jumpToDate(today)} style={styles.todayButton}>
            <AppText variant="bodyStrong" color="onHeader" style={styles.todayLabel}>
              {t('round.backToToday')}
            </AppText>
          </Touchable>
        </View>
      )}
      {isPickerOpen && (
        <DateTimePrompt
          mode="date"
          title={t('round.chooseDate')}
          initialValue={date}
          onConfirm={jumpToDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  calendarButton: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
  otherDay: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  date: { flex: 1 },
  todayButton: { justifyContent: 'center', minHeight: sizes.touchTarget },
  todayLabel: { textDecorationLine: 'underline' },
});
