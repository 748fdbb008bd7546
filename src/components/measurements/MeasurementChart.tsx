import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { toCivilDate } from '../../domain/civilDates';
import type { Measurement } from '../../domain/entities';
import type { MeasurementType } from '../../domain/measurements';
import { useFormatters } from '../../i18n/useFormatters';
import { useMembership } from '../../store/hooks';
import { useTheme } from '../../styles/theme';
import { fonts } from '../../styles/tokens';
import { AppText } from '../common';
import { listAxisTicks } from './chartScale';
import { formatDecimal, formatValue } from './measurementFormats';

const MAX_POINT_COUNT = 30;
const HEIGHT = 150;
const PLOT_INSETS = { left: 36, right: 8, top: 10, bottom: 10 };

interface Props {
  type: MeasurementType;
  /** At least one, newest first. */
  measurements: readonly Measurement[];
}

/** Plots the latest values against time. Show a list of the values beside it, for accessibility. */
export function MeasurementChart({ type, measurements }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { timeZone } = useMembership().practice;
  const [width, setWidth] = useState(0);

  const points = measurements
    .slice(0, MAX_POINT_COUNT)
    .map(measurement => ({ ...measurement, time: Date.parse(measurement.measuredAt) }))
    .reverse();
  const times = points.map(point => point.time);
  const [startTime, endTime] = [Math.min(...times), Math.max(...times)];
  const values = points.flatMap(({ value, secondaryValue }) => [value, secondaryValue ?? value]);
  const ticks = listAxisTicks(values, type === 'bloodGlucose' ? 0.1 : 1);
  const [minTick, maxTick] = [Math.min(...ticks), Math.max(...ticks)];

  const { left, right, top, bottom } = PLOT_INSETS;
  const getX = (time: number): number =>
    left +
    (width - left - right) * (endTime > startTime ? (time - startTime) / (endTime - startTime) : 1);
  const getY = (value: number): number =>
    top + ((HEIGHT - top - bottom) * (maxTick - value)) / (maxTick - minTick);

  const series = (['value', 'secondaryValue'] as const).map(field => ({
    field,
    color: field === 'value' ? colors.primary : colors.colleague,
    coordinates: points.flatMap(({ id, time, [field]: value }) =>
      value === null ? [] : [{ id, x: getX(time), y: getY(value) }],
    ),
  }));
  const formatDay = (time: number): string =>
    formatDate(toCivilDate(time, timeZone), 'dayAndMonth');

  return (
    <View
      accessible
      role="img"
      aria-label={t('measurements.chartLabel', {
        type: t(`measurements.types.${type}`),
        count: points.length,
        min: formatValue(type, Math.min(...values)),
        max: formatValue(type, Math.max(...values)),
        unit: t(`measurements.units.${type}`),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {ticks.map(tick => (
          <G key={tick}>
            <Line x1={left} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
            <Text
              x={left - 8}
              y={getY(tick) + 4}
              fill={colors.textMuted}
              fontFamily={fonts.regular}
              fontSize={12}
              textAnchor="end"
            >
              {formatDecimal(tick)}
            </Text>
          </G>
        ))}
        {series.map(({ field, color, coordinates }) => (
          <G key={field} stroke={color} strokeWidth={2}>
            {coordinates.length > 1 && (
              <Polyline
                points={coordinates.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                strokeLinejoin="round"
              />
            )}
            {coordinates.map(({ id, x, y }) => (
              <Circle
                key={id}
                cx={x}
                cy={y}
                r={id === measurements[0]?.id ? 4.5 : 2.5}
                fill={field === 'value' ? color : colors.surface}
              />
            ))}
          </G>
        ))}
      </Svg>
      <View style={styles.timeAxis}>
        <AppText variant="caption" color="textMuted">
          {endTime > startTime ? formatDay(startTime) : ''}
        </AppText>
        {measurements.length > points.length && (
          <AppText variant="caption" color="textMuted">
            {t('measurements.lastValues', { count: points.length })}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {formatDay(endTime)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeAxis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: PLOT_INSETS.left,
  },
});
