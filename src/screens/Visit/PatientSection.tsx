import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  Icon,
  IconButton,
  IconText,
  Touchable,
} from '../../components/common';
import { useExternalLinks } from '../../components/useExternalLinks';
import { formatColleagueName, formatPatientName } from '../../components/visits/names';
import { VisitTags } from '../../components/visits/VisitTags';
import { useFormatters } from '../../i18n/useFormatters';
import { useMembership } from '../../store/hooks';
import { sizes, spacing } from '../../styles/tokens';
import { CallButton } from './CallButton';
import type { SectionProps } from './sectionProps';

export function PatientSection({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge, formatDuration } = useFormatters();
  const { openDirections } = useExternalLinks();
  const { visit, patient } = detail;
  const isOwnVisit = visit.practitionerId === useMembership().practitioner.id;
  const labels = [
    patient && formatAge(patient.birthDate),
    isOwnVisit
      ? t('visit.withYou')
      : t('visit.withColleague', { name: formatColleagueName(detail.practitionerName) }),
    formatDuration(visit.durationMin),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Touchable
          accessibilityHint={t('patients.detail.open')}
          onPress={() => navigation.navigate('PatientDetail', { patientId: visit.patientId })}
          style={styles.identity}
        >
          <View style={styles.name}>
            <AppText role="heading" variant="subtitle" style={styles.nameText}>
              {formatPatientName(patient)}
            </AppText>
            <Icon icon={faChevronRight} size={13} />
          </View>
          <AppText variant="caption" color="textMuted">
            {labels.filter(Boolean).join(' · ')}
          </AppText>
        </Touchable>
        {patient && <CallButton patient={patient} />}
        {patient && (
          <IconButton
            icon={faDiamondTurnRight}
            fill="primaryFill"
            label={t('visit.actions.navigate')}
            onPress={() => openDirections(patient)}
          />
        )}
      </View>
      {patient && (
        <>
          <Divider />
          <IconText icon={faLocationDot} text={patient.address} />
          {patient.accessInfo !== '' && <IconText icon={faKey} text={patient.accessInfo} />}
        </>
      )}
      <VisitTags item={detail} variant="card" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  identity: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  name: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  nameText: { flexShrink: 1 },
});
