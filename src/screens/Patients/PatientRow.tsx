import { faFilePrescription } from '@fortawesome/free-solid-svg-icons/faFilePrescription';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Tag, Touchable } from '../../components/common';
import { useSeriesLabels } from '../../components/series/useSeriesLabels';
import { getPatientName } from '../../domain/entities';
import { isCareSuspended } from '../../domain/recurrence';
import { useFormatters } from '../../i18n/useFormatters';
import type { PatientListItem } from '../../store/queries/patientCareQueries';
import { useToday } from '../../store/useToday';
import { useTheme } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';

interface Props {
  item: PatientListItem;
  isSelected: boolean;
  onPress(patientId: string): void;
}

export const PatientRow = memo(function PatientRowContent({
  item,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useFormatters();
  const { formatEnding } = useSeriesLabels();
  const { patient, careLabels, itemToRenew } = item;
  const isPaused = isCareSuspended(patient, useToday()) && !patient.archivedAt;
  const borderColor = isSelected ? colors.primary : colors.surface;
  return (
    <Touchable
      testID="patient-row"
      onPress={() => onPress(patient.id)}
      style={[styles.row, { backgroundColor: colors.surface, borderColor }]}
    >
      <Avatar name={getPatientName(patient)} size={40} />
      <View style={styles.details}>
        {/* The list is sorted by last name, so that name comes first. */}
        <AppText variant="bodyStrong">
          {patient.lastName} <AppText>{patient.firstName}</AppText>
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {`${formatAge(patient.birthDate)} · ${careLabels.join(', ') || patient.address}`}
        </AppText>
        {(isPaused || itemToRenew) && (
          <View style={styles.tags}>
            {isPaused && <Tag icon={faPause} label={t('patients.pause.title')} />}
            {itemToRenew && (
              <Tag tone="warning" icon={faFilePrescription} label={formatEnding(itemToRenew)} />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...shadows.card,
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.md - 2,
  },
  details: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
});
