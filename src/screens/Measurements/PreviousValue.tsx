import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common';
import { formatMeasurement } from '../../components/measurements/measurementFormats';
import { capitalize } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { AuthoredMeasurement } from '../../store/queries/measurementQueries';

export function PreviousValue({ measurement }: { measurement?: AuthoredMeasurement }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  if (!measurement) {
    return (
      <AppText color="textMuted" isCentered>
        {t('measurements.noPrevious')}
      </AppText>
    );
  }
  const time = capitalize(formatRelativeDateTime(measurement.measuredAt));
  return (
    <View accessible>
      <AppText variant="bodyMedium" isCentered>
        {t('measurements.previous', { value: formatMeasurement(measurement) })}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {[time, measurement.authorName].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
