import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, IconButton, IconText, Tag } from '../../components/common';
import { useExternalLinks } from '../../components/useExternalLinks';
import { getPatientName, type Patient } from '../../domain/entities';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useFormatters } from '../../i18n/useFormatters';
import { useMembership } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { CallButton } from '../Visit/CallButton';

export function IdentityCard({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDate } = useFormatters();
  const { openDirections } = useExternalLinks();
  const { phoneRegion } = useMembership().practice;
  const { birthDate, address, accessInfo, phone, alerts } = patient;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.identity}>
          <AppText role="heading" variant="subtitle">
            {getPatientName(patient)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('patients.detail.born', {
              age: formatAge(birthDate),
              date: formatDate(birthDate, 'medium'),
            })}
          </AppText>
        </View>
        <CallButton patient={patient} />
        <IconButton
          icon={faDiamondTurnRight}
          fill="primaryFill"
          label={t('visit.actions.navigate')}
          onPress={() => openDirections(patient)}
        />
      </View>
      <Divider />
      {address !== '' && <IconText icon={faLocationDot} text={address} />}
      {accessInfo !== '' && <IconText icon={faKey} text={accessInfo} />}
      {phone && <IconText icon={faPhone} text={formatPhoneNumber(phone, phoneRegion)} />}
      {alerts !== '' && (
        <View style={styles.row}>
          <Tag tone="danger" icon={faTriangleExclamation} label={alerts} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  identity: { flex: 1 },
});
