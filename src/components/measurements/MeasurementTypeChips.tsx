import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MeasurementType } from '../../domain/measurements';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common';
import { MEASUREMENT_ICONS } from './measurementFormats';

interface Props {
  types: readonly MeasurementType[];
  /** Makes the chips radio buttons. Without it they are plain buttons. */
  selectedType?: MeasurementType;
  onPress(type: MeasurementType): void;
}

/** A row that scrolls from edge to edge of the `Card` that holds it. */
export function MeasurementTypeChips({ types, selectedType, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View
        role={selectedType ? 'radiogroup' : 'group'}
        aria-label={t('measurements.title')}
        style={styles.chips}
      >
        {types.map(type => (
          <Chip
            key={type}
            role={selectedType ? 'radio' : 'button'}
            icon={MEASUREMENT_ICONS[type]}
            label={t(`measurements.types.${type}`)}
            isSelected={type === selectedType}
            onPress={() => onPress(type)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
