import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, DateField, DateTimePrompt, Divider, SwitchRow } from '../../components/common';
import { useToday } from '../../store/useToday';
import type { Practitioner } from '../../domain/entities';
import { spacing } from '../../styles/tokens';

export type Access = Pick<Practitioner, 'canPlan' | 'accessEndDate'>;

interface Props {
  access: Access;
  onChange(fields: Partial<Access>): void;
  endDateError?: string;
  isDisabled?: boolean;
}

/** The planning right, and a locum's end date. */
export function AccessCard({ access, onChange, endDateError, isDisabled }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);
  return (
    <Card isList title={t('members.access.title')}>
      <SwitchRow
        label={t('members.access.planningRight')}
        description={t('members.access.planningRightDescription')}
        icon={faCalendarCheck}
        isOn={access.canPlan}
        isDisabled={isDisabled}
        onChange={canPlan => onChange({ canPlan })}
      />
      <Divider />
      <SwitchRow
        label={t('members.access.locum')}
        description={t('members.access.locumDescription')}
        icon={faHourglassHalf}
        isOn={access.accessEndDate !== null}
        isDisabled={isDisabled}
        onChange={isLocum => (isLocum ? setIsPickingDate(true) : onChange({ accessEndDate: null }))}
      />
      {access.accessEndDate !== null && (
        <View style={styles.endDate}>
          <DateField
            label={t('members.access.endDate')}
            hint={t('members.access.endDateHint')}
            error={endDateError}
            value={access.accessEndDate}
            isDisabled={isDisabled}
            onChange={accessEndDate => onChange({ accessEndDate })}
          />
        </View>
      )}
      {isPickingDate && (
        <DateTimePrompt
          mode="date"
          title={t('members.access.endDate')}
          initialValue={today}
          onConfirm={accessEndDate => onChange({ accessEndDate })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  endDate: { paddingBottom: spacing.md },
});
