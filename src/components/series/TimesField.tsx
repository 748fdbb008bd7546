import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TIME_COUNT } from '../../domain/careSchemas';
import type { CivilTime } from '../../domain/civilDates';
import { visitTimeSchema } from '../../domain/inputSchemas';
import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../../styles/tokens';
import { Button, IconButton, TimeField } from '../common';

/** The times that "Add a time" offers, most usual first. */
const USUAL_TIMES = ['18:00', '12:00', '08:00', '21:00', '16:00', '10:00'];

interface Props {
  value: readonly CivilTime[];
  onChange(times: CivilTime[]): void;
  /** Leaves out the first time, where the screen already has a field for it. */
  isFirstHidden?: boolean;
}

function getTimeError(times: readonly CivilTime[], index: number): string | undefined {
  const errorCode =
    times.indexOf(times[index]!) < index
      ? 'duplicate_time'
      : visitTimeSchema.safeParse(times[index]).error?.issues[0]?.message;
  return errorCode && getErrorMessage(errorCode);
}

export function TimesField({ value, onChange, isFirstHidden = false }: Props): ReactNode {
  const { t } = useTranslation();
  const nextTime = USUAL_TIMES.find(time => !value.includes(time));
  const rows = value.map((time, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.field}>
        <TimeField
          label={t('series.time', { position: index + 1 })}
          value={time}
          error={getTimeError(value, index)}
          onChange={newTime =>
            onChange(value.map((other, otherIndex) => (otherIndex === index ? newTime : other)))
          }
        />
      </View>
      {value.length > 1 && (
        <View style={styles.remove}>
          <IconButton
            icon={faXmark}
            color="textMuted"
            label={t('series.removeTime', { time })}
            onPress={() => onChange(value.filter((_, otherIndex) => otherIndex !== index))}
          />
        </View>
      )}
    </View>
  ));
  return (
    <>
      {rows.slice(isFirstHidden ? 1 : 0)}
      {nextTime && value.length < MAX_TIME_COUNT && (
        <Button
          variant="text"
          icon={faPlus}
          label={t('series.addTime')}
          style={styles.add}
          onPress={() => onChange([...value, nextTime])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  field: { flex: 1 },
  // Level with the field's box, under its label.
  remove: { paddingTop: spacing.xl },
  add: { alignSelf: 'flex-start', marginVertical: -spacing.xs },
});
