import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BackHeader,
  Button,
  Card,
  ConfirmDialog,
  Notice,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components/common';
import { formatMeasurement } from '../../components/measurements/measurementFormats';
import { getPatientName } from '../../domain/entities';
import {
  getLateMeasurementTime,
  getMeasurementWarning,
  MEASUREMENT_RULES,
  type MeasurementValues,
} from '../../domain/measurements';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/types';
import { addMeasurement } from '../../services/actions/measurementActions';
import { useMembership, useRunAction } from '../../store/hooks';
import { useGetMeasurementsQuery } from '../../store/queries/measurementQueries';
import { useGetVisitDetailQuery } from '../../store/queries/visitQueries';
import { useToday } from '../../store/useToday';
import { spacing } from '../../styles/tokens';
import { Keypad } from './Keypad';
import { PreviousValue } from './PreviousValue';
import { useMeasurementForm } from './useMeasurementForm';
import { ValueDisplay } from './ValueDisplay';

export function AddMeasurementScreen({
  navigation,
  route,
}: RootScreenProps<'AddMeasurement'>): ReactNode {
  const { type, visitId } = route.params;
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { timeZone } = useMembership().practice;
  const today = useToday();
  const runAction = useRunAction();
  const { showError } = useToast();
  const form = useMeasurementForm(type);
  const { allowLeaving, discardDialog } = useDiscardGuard(form.inputs.some(Boolean));
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const { data: detail } = useGetVisitDetailQuery({ visitId, today });
  const { data: measurements } = useGetMeasurementsQuery(detail?.visit.patientId ?? '', {
    skip: !detail,
  });
  const lateTime = detail && getLateMeasurementTime(detail.visit, today, timeZone);
  const sameType = measurements?.filter(measurement => measurement.type === type);
  const previous = sameType?.find(({ measuredAt }) => !lateTime || measuredAt <= lateTime);
  const visitDose = type === 'insulinDose' && sameType?.find(dose => dose.visitId === visitId);
  const { values } = form;
  const warning = values && getMeasurementWarning(type, values, previous);
  const typeLabel = t(`measurements.types.${type}`);
  const needsDiastolic = form.activeIndex === 0 && form.inputs[1] === '';

  async function saveValues(validValues: MeasurementValues): Promise<void> {
    setIsConfirming(false);
    setIsSaving(true);
    try {
      await runAction(addMeasurement, { visitId, type, ...validValues });
      // The visit lists the value. A toast would cover the keypad of the next measurement.
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showError(error);
      setIsSaving(false);
    }
  }

  function submitForm(): void {
    if (needsDiastolic) {
      form.selectInput(1);
    } else if (values && form.validate()) {
      if (warning) {
        setIsConfirming(true);
      } else {
        void saveValues(values);
      }
    }
  }

  const patientName = detail?.patient && getPatientName(detail.patient);
  return (
    <Screen
      header={<BackHeader title={[typeLabel, patientName].filter(Boolean).join(' · ')} />}
      footer={
        <Button
          label={t(needsDiastolic ? 'measurements.next' : 'common.save')}
          icon={needsDiastolic ? undefined : faCheck}
          isDisabled={needsDiastolic ? !form.inputs[0] : !values}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <Card style={styles.display}>
        <ValueDisplay
          type={type}
          inputs={form.inputs}
          activeIndex={form.activeIndex}
          hasError={form.errorMessage !== null}
          onSelect={form.selectInput}
        />
        {measurements && <PreviousValue measurement={previous} />}
        {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
        {visitDose && !isSaving && (
          <Notice
            tone="warning"
            message={t('measurements.doseAlreadyRecorded', { value: formatMeasurement(visitDose) })}
          />
        )}
        {lateTime && (
          <Notice
            message={t('measurements.lateTime', { time: formatRelativeDateTime(lateTime) })}
          />
        )}
      </Card>
      <Keypad
        hasSeparator={MEASUREMENT_RULES[type].fractionDigitCount > 0}
        onPress={form.pressKey}
      />
      {isConfirming && values && warning && (
        <ConfirmDialog
          title={t('measurements.confirm.title', { value: formatMeasurement({ type, ...values }) })}
          message={t(`measurements.confirm.${warning}`, {
            previous: previous ? formatMeasurement(previous) : '',
          })}
          confirmLabel={t('measurements.confirm.save')}
          cancelLabel={t('measurements.confirm.correct')}
          onConfirm={() => saveValues(values)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, gap: spacing.sm, justifyContent: 'center', paddingVertical: spacing.md },
});
