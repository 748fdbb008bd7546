import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPatientName, type Patient } from '../../domain/entities';
import { fitRegion } from '../../domain/mapRegion';
import { getLocationStatus, getPatientPosition } from '../../domain/patientLocation';
import { resetPatientPin } from '../../services/actions/patientLocationActions';
import { useRunAction } from '../../store/hooks';
import { radii } from '../../styles/tokens';
import { Button, ButtonRow, Card, ConfirmDialog, IconText, Notice, useToast } from '../common';
import { usePlatform } from '../PlatformContext';
import { HomePin, PIN_SIZE } from './MapPin';

const HOME_PIN = <HomePin />;

/** A patient's pin on a small fixed map, where it comes from, and the buttons that correct it. */
export function PatientPinCard({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const MapView = usePlatform().maps.View;
  const runAction = useRunAction();
  const { showError } = useToast();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const position = getPatientPosition(patient);
  const status = getLocationStatus(patient);
  const statusText = t(`map.status.${status}`);
  const patientId = patient.id;

  function confirmReset(): void {
    setIsConfirmingReset(false);
    runAction(resetPatientPin, { patientId }).catch(showError);
  }

  return (
    <Card title={t('map.card.title')}>
      {MapView && position && (
        <View style={styles.map}>
          <MapView
            key={`${position.lat},${position.lng}`}
            initialRegion={fitRegion([position])}
            isInteractive={false}
            markers={[
              {
                id: patientId,
                position,
                content: HOME_PIN,
                pinHeight: PIN_SIZE,
                zIndex: 1,
                accessibilityLabel: t('map.card.pinLabel', { name: getPatientName(patient) }),
              },
            ]}
          />
        </View>
      )}
      {(status === 'geocoded' || status === 'manual' || status === 'noAddress') && (
        <IconText icon={faLocationDot} text={statusText} color="textMuted" iconColor="primary" />
      )}
      {status === 'manualForPreviousAddress' && <Notice tone="warning" message={statusText} />}
      {status === 'pending' && <Notice title={statusText} message={t('map.card.pendingHint')} />}
      {status === 'notLocated' && (
        <Notice tone="warning" title={statusText} message={t('map.card.notLocatedHint')} />
      )}
      <ButtonRow>
        {patient.locationSource === 'manual' && (
          <Button
            variant="secondary"
            label={t('map.card.resetPin')}
            onPress={() => setIsConfirmingReset(true)}
          />
        )}
        <Button
          variant="secondary"
          label={t(position ? 'map.card.movePin' : 'map.card.setPin')}
          onPress={() => navigation.navigate('PatientPin', { patientId })}
        />
      </ButtonRow>
      {isConfirmingReset && (
        <ConfirmDialog
          title={t('map.card.resetTitle')}
          message={t('map.card.resetMessage')}
          confirmLabel={t('map.card.resetPin')}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The native map would otherwise take the touches that scroll the page.
  map: { borderRadius: radii.control, height: 150, overflow: 'hidden', pointerEvents: 'none' },
});
