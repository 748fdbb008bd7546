import { StyleSheet, View } from 'react-native';
import type { Position } from '../../domain/patientLocation';
import { i18n } from '../../i18n/i18n';
import type { MapMarker } from '../../services/platform/maps';
import { fixedColors } from '../../styles/theme';
import { radii } from '../../styles/tokens';

const styles = StyleSheet.create({
  halo: { backgroundColor: fixedColors.userDotHalo, borderRadius: radii.pill, padding: 9 },
  dot: {
    backgroundColor: fixedColors.userDot,
    borderColor: fixedColors.userDotBorder,
    borderRadius: radii.pill,
    borderWidth: 3,
    height: 20,
    width: 20,
  },
});

const USER_DOT = (
  <View style={styles.halo}>
    <View style={styles.dot} />
  </View>
);

/** It lies under the pins, so that it never takes a tap meant for the home that the user is in. */
export function createUserMarker(position: Position): MapMarker {
  const accessibilityLabel = i18n.t('map.myPosition');
  return { id: 'user', position, content: USER_DOT, zIndex: 0, accessibilityLabel };
}
