import { faMapPin } from '@fortawesome/free-solid-svg-icons/faMapPin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../components/common';
import { VisitPin } from '../../components/map/MapPin';
import { formatPatientName } from '../../components/visits/names';
import { getLocationStatus } from '../../domain/patientLocation';
import { spacing } from '../../styles/tokens';
import { describeVisit, type NumberedVisit } from './mapStops';

export interface MapVisitActions {
  onOpenVisit(visitId: string): void;
  onSetPin(patientId: string): void;
}

interface Props extends MapVisitActions {
  item: NumberedVisit;
  /** Says "Next" or "Now" in place of the status. */
  isCurrent?: boolean;
}

export function MapVisitRow({ item, isCurrent = false, onOpenVisit, onSetPin }: Props): ReactNode {
  const { t } = useTranslation();
  const { displayedStatus, number, patient, visit } = item;
  const name = formatPatientName(patient);
  const status = patient && getLocationStatus(patient);
  const warning =
    status && status !== 'geocoded' && status !== 'manual' ? t(`map.status.${status}`) : null;
  const caption = isCurrent
    ? t(displayedStatus === 'inProgress' ? 'round.now' : 'round.next', { time: visit.time })
    : `${visit.time} · ${t(`common.status.${displayedStatus}`)}`;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[describeVisit(item), patient?.address, warning].filter(Boolean).join(', ')}
        onPress={() => onOpenVisit(item.id)}
        style={styles.visit}
      >
        <VisitPin number={number} status={displayedStatus} />
        <View style={styles.text}>
          <AppText variant="captionStrong" color={isCurrent ? 'primary' : 'textMuted'}>
            {caption}
          </AppText>
          <AppText variant="bodyStrong">{name}</AppText>
          {patient?.address ? (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {patient.address}
            </AppText>
          ) : null}
          {warning && (
            <AppText variant="captionStrong" color="warning">
              {warning}
            </AppText>
          )}
        </View>
      </Touchable>
      {patient && (
        <IconButton
          icon={faMapPin}
          color={warning ? 'warning' : 'primary'}
          fill={warning ? 'warningFill' : undefined}
          label={t('map.card.setPinOf', { name })}
          onPress={() => onSetPin(patient.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  visit: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
