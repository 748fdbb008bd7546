import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BackHeader,
  Card,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '../../components/common';
import { MeasurementChart } from '../../components/measurements/MeasurementChart';
import { MeasurementRow } from '../../components/measurements/MeasurementRow';
import { MeasurementTypeChips } from '../../components/measurements/MeasurementTypeChips';
import { useMeasurementSeries } from '../../components/measurements/useMeasurementSeries';
import { usePatientTitle } from '../../components/usePatientTitle';
import type { RootScreenProps } from '../../routes/types';
import { sizes, spacing } from '../../styles/tokens';

export function MeasurementHistoryScreen({
  route: { params },
}: RootScreenProps<'MeasurementHistory'>): ReactNode {
  const { t } = useTranslation();
  const { types, type, measurements, selectType, isLoaded, error, retry } = useMeasurementSeries(
    params.patientId,
    params.type,
  );
  const title = usePatientTitle(t('measurements.title'), params.patientId);

  function renderContent(): ReactNode {
    if (!isLoaded) {
      return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
    }
    if (!type) {
      return (
        <EmptyState
          icon={faChartLine}
          title={t('measurements.emptyTitle')}
          message={t('measurements.emptyMessage')}
        />
      );
    }
    return (
      <FlashList
        data={measurements}
        keyExtractor={measurement => measurement.id}
        maintainVisibleContentPosition={{ disabled: true }}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          <Card isList style={styles.chartCard}>
            <MeasurementTypeChips types={types} selectedType={type} onPress={selectType} />
            <MeasurementChart type={type} measurements={measurements} />
          </Card>
        }
        renderItem={({ item }) => (
          <Card isList style={styles.rowCard}>
            <MeasurementRow measurement={item} />
          </Card>
        )}
      />
    );
  }

  return (
    <Screen header={<BackHeader title={title} />} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: sizes.maxContentWidth, width: '100%' },
  listContent: { paddingBottom: spacing.lg, paddingTop: spacing.md },
  chartCard: { marginBottom: spacing.sm, marginHorizontal: spacing.lg, paddingBottom: spacing.lg },
  rowCard: { marginBottom: spacing.sm, marginHorizontal: spacing.lg, paddingVertical: 0 },
});
