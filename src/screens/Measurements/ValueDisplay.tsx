import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/common';
import { formatDecimal } from '../../components/measurements/measurementFormats';
import type { MeasurementType } from '../../domain/measurements';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface Props {
  type: MeasurementType;
  /** One input, or the systolic and diastolic inputs. */
  inputs: readonly string[];
  activeIndex: number;
  hasError: boolean;
  onSelect(index: number): void;
}

export function ValueDisplay({ type, inputs, activeIndex, hasError, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = t(`measurements.units.${type}`);
  const isPair = inputs.length > 1;
  const labels = isPair
    ? [t('measurements.systolic'), t('measurements.diastolic')]
    : [t(`measurements.types.${type}`)];
  const activeColor = hasError ? colors.danger : colors.primary;

  return (
    <View style={styles.row}>
      {inputs.map((input, index) => (
        <Touchable
          key={labels[index]}
          aria-label={`${labels[index]}, ${formatDecimal(input) || t('measurements.emptyValue')} ${unit}`}
          aria-live="polite"
          onPress={() => onSelect(index)}
          style={isPair ? styles.pairField : styles.singleField}
        >
          <View
            style={[
              styles.underline,
              { borderColor: index === activeIndex ? activeColor : colors.border },
            ]}
          >
            <AppText variant="title" isCentered maxFontSizeMultiplier={1.2} style={styles.value}>
              {formatDecimal(input) || ' '}
            </AppText>
          </View>
          {isPair && (
            <AppText
              variant={index === activeIndex ? 'captionStrong' : 'caption'}
              color={index === activeIndex ? 'primary' : 'textMuted'}
              isCentered
            >
              {labels[index]}
            </AppText>
          )}
        </Touchable>
      ))}
      <AppText aria-hidden variant="subtitle" color="textMuted" style={styles.unit}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, justifyContent: 'center' },
  singleField: { minWidth: 140 },
  pairField: { minWidth: 92 },
  underline: { borderBottomWidth: 3 },
  value: { fontSize: 48, lineHeight: 60 },
  unit: { marginTop: 26 },
});
