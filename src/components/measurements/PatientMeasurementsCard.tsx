import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../../styles/tokens';
import { AppText, Button, Card, Divider, Notice } from '../common';
import { MeasurementChart } from './MeasurementChart';
import { MeasurementRow } from './MeasurementRow';
import { MeasurementTypeChips } from './MeasurementTypeChips';
import { useMeasurementSeries } from './useMeasurementSeries';

const LISTED_VALUE_COUNT = 3;

/** Charts a patient's measurements, one type at a time, above the latest values. */
export function PatientMeasurementsCard({ patientId }: { patientId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { types, type, measurements, selectType, isLoaded, error, retry } =
    useMeasurementSeries(patientId);

  if (!type) {
    return (
      <Card title={t('measurements.title')}>
        {error ? (
          <Notice
            tone="danger"
            message={getErrorMessage(error)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        ) : (
          <AppText color="textMuted">
            {t(isLoaded ? 'measurements.emptyMessage' : 'common.loading')}
          </AppText>
        )}
      </Card>
    );
  }
  return (
    <Card
      isList
      title={t('measurements.title')}
      action={
        <Button
          variant="text"
          label={t('measurements.history')}
          onPress={() => navigation.navigate('MeasurementHistory', { patientId, type })}
        />
      }
    >
      <MeasurementTypeChips types={types} selectedType={type} onPress={selectType} />
      <View style={styles.chart}>
        <MeasurementChart type={type} measurements={measurements} />
      </View>
      {measurements.slice(0, LISTED_VALUE_COUNT).map(measurement => (
        <View key={measurement.id}>
          <Divider />
          <MeasurementRow measurement={measurement} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { paddingBottom: spacing.md } });
