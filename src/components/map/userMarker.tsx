import { StyleSheet, View } from 'react-native';
import type { Position } from '../../domain/patientLocation';
import { i18n } from '../../i18n/i18n';
import type { MapMarker } from '../../services/platform/maps';
import { radii } from '../../styles/tokens';

// Every maps app draws the user as this blue dot, in light and dark alike.
const styles = StyleSheet.create({
  halo: { backgroundColor: 'rgba(26, 115, 232, 0.22)', borderRadius: radii.pill, padding: 9 },
  dot: {
    backgroundColor: '#1A73E8',
    borderColor: '#FFFFFF',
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
