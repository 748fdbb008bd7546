import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, IconButton, IconText } from '../../components/common';
import { useExternalLinks } from '../../components/useExternalLinks';
import { formatColleagueName, formatPatientName } from '../../components/Visit/names';
import { VisitTags } from '../../components/Visit/VisitTags';
import { useFormatters } from '../../i18n/useFormatters';
import { useMembership } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { CallButton } from './CallButton';
import type { SectionProps } from './sectionProps';

export function PatientSection({ detail }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDuration } = useFormatters();
  const { openDirections } = useExternalLinks();
  const { visit, patient } = detail;
  const isOwnVisit = visit.practitionerId === useMembership().practitioner.id;
  const facts = [
    patient && formatAge(patient.birthDate),
    isOwnVisit
      ? t('visit.withYou')
      : t('visit.withColleague', { name: formatColleagueName(detail.practitionerName) }),
    formatDuration(visit.durationMin),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.identity}>
          <AppText role="heading" variant="subtitle">
            {formatPatientName(patient)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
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
  identity: { flex: 1 },
});
