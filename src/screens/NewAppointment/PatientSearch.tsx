import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Avatar,
  DividedList,
  ErrorState,
  ListRow,
  LoadingState,
  SearchField,
} from '../../components/common';
import { getPatientName, type Patient } from '../../domain/entities';
import { useFormatters } from '../../i18n/useFormatters';
import { SEARCH_RESULT_LIMIT, useSearchPatientsQuery } from '../../store/queries/patientQueries';
import { spacing } from '../../styles/tokens';

/** The share of the window that the results keep, so that the sheet stays still while typing. */
const RESULTS_HEIGHT_RATIO = 0.7;

interface Props {
  text: string;
  onChangeText(text: string): void;
  onSelect(patient: Patient): void;
}

export function PatientSearch({ text, onChangeText, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { height } = useWindowDimensions();
  const { data, error, refetch } = useSearchPatientsQuery(text);
  // `data` keeps the previous text's results, which must not pass for those of a failed search.
  const patients = error ? undefined : data;

  return (
    <>
      <SearchField
        label={t('patientForm.searchByName')}
        value={text}
        onChangeText={onChangeText}
        autoFocus
      />
      <View style={{ minHeight: height * RESULTS_HEIGHT_RATIO }}>
        {!patients && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
        <DividedList>
          {patients?.map(patient => (
            <ListRow
              key={patient.id}
              title={getPatientName(patient)}
              subtitle={`${formatAge(patient.birthDate)} · ${patient.address}`}
              leading={<Avatar name={getPatientName(patient)} size={36} />}
              trailing={null}
              onPress={() => onSelect(patient)}
            />
          ))}
        </DividedList>
        {patients?.length === 0 && (
          <View style={styles.message}>
            <AppText variant="bodyStrong" isCentered>
              {text.trim()
                ? t('patientForm.noMatch', { text: text.trim() })
                : t('patientForm.noPatients')}
            </AppText>
            <AppText color="textMuted" isCentered>
              {t('patientForm.createHint')}
            </AppText>
          </View>
        )}
        {patients?.length === SEARCH_RESULT_LIMIT && (
          <AppText color="textMuted" isCentered style={styles.message}>
            {t('patientForm.moreResults')}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs, paddingVertical: spacing.xl },
});
