import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  DateTimePrompt,
  IconButton,
  IconText,
  TabHeader,
  Touchable,
} from '../../components/common';
import type { CivilDate } from '../../domain/civilDates';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useGetMissedCountsQuery } from '../../store/queries/roundQueries';
import { useToday } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';
import { DateStrip, type DateStripHandle } from './DateStrip';

interface Props {
  title: string;
  date: CivilDate;
  onChange(date: CivilDate): void;
}

export function RoundHeader({ title, date, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const stripRef = useRef<DateStripHandle>(null);
  const { data: missedCounts } = useGetMissedCountsQuery(today);

  function jumpToDate(newDate: CivilDate): void {
    stripRef.current?.showDate(newDate);
    onChange(newDate);
  }

  return (
    <TabHeader
      title={title}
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
        key={today}
        ref={stripRef}
        missedCounts={missedCounts}
        selectedDate={date}
        onSelect={onChange}
      />
      {date !== today && (
        <View style={styles.otherDay}>
          <AppText color="onHeader" style={styles.date}>
            {capitalize(formatDate(date, 'long'))}
          </AppText>
          <Touchable onPress={() => jumpToDate(today)} style={styles.todayButton}>
            <IconText
              icon={faRotateLeft}
              text={t('round.backToToday')}
              variant="bodyStrong"
              color="onHeader"
            />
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
});
