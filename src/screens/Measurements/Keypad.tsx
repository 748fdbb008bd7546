import { faDeleteLeft } from '@fortawesome/free-solid-svg-icons/faDeleteLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import type { KeypadKey } from '../../domain/measurementInput';
import { useTheme } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['separator', '0', 'backspace'],
];

interface Props {
  hasSeparator: boolean;
  onPress(key: KeypadKey): void;
}

/** Its keys grow with the free height, for gloved fingers. */
export function Keypad({ hasSeparator, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderKey(key: KeypadKey): ReactNode {
    if (key === 'separator' && !hasSeparator) {
      return <View key={key} style={styles.cell} />;
    }
    const isDigit = key !== 'separator' && key !== 'backspace';
    return (
      <Touchable
        key={key}
        aria-label={isDigit ? key : t(`measurements.${key}Key`)}
        onPress={() => onPress(key)}
        style={[styles.cell, styles.key, { backgroundColor: colors.surface }]}
      >
        {key === 'backspace' ? (
          <Icon icon={faDeleteLeft} size={26} />
        ) : (
          <AppText variant="bodyMedium" maxFontSizeMultiplier={1.2} style={styles.label}>
            {isDigit ? key : t('measurements.decimalSeparator')}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 100, gap: spacing.sm, maxHeight: 360 },
  row: { flexDirection: 'row', flexGrow: 1, gap: spacing.sm, minHeight: sizes.touchTarget },
  cell: { flex: 1 },
  key: {
    ...shadows.card,
    alignItems: 'center',
    borderRadius: radii.card,
    justifyContent: 'center',
  },
  label: { fontSize: 28, lineHeight: 40 },
});
