import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  DetailPlaceholder,
  ErrorState,
  FloatingButton,
  LoadingState,
  Screen,
  SearchField,
  SegmentedControl,
  TabHeader,
  TwoPaneLayout,
  useIsTwoPane,
} from '../../components/common';
import type { TabScreenProps } from '../../routes/types';
import {
  type PatientFilter,
  useGetPatientListsQuery,
} from '../../store/queries/patientCareQueries';
import { useToday } from '../../store/useToday';
import { sizes, spacing } from '../../styles/tokens';
import { PatientDetailView } from '../PatientDetail/PatientDetailView';
import { PATIENT_FILTERS, PatientListPlaceholder } from './PatientListPlaceholder';
import { PatientRow } from './PatientRow';

export function PatientsScreen({ navigation, route }: TabScreenProps<'Patients'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isTwoPane = useIsTwoPane();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<PatientFilter>('active');
  const selectedId = route.params?.patientId;
  // `data` keeps the previous matches on screen while the next keystroke is searched.
  const { data: lists, error, refetch } = useGetPatientListsQuery({ text, today });
  const items = lists?.[filter] ?? [];

  const openPatient = useCallback(
    (patientId: string) =>
      isTwoPane
        ? navigation.setParams({ patientId })
        : navigation.navigate('PatientDetail', { patientId }),
    [isTwoPane, navigation],
  );

  const list = (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('patients.title')}>
          <View style={styles.search}>
            <SearchField
              label={t('patientForm.searchByName')}
              value={text}
              onChangeText={setText}
            />
          </View>
        </TabHeader>
      }
    >
      <View style={styles.filters}>
        <SegmentedControl<PatientFilter>
          options={PATIENT_FILTERS.map(value => ({ value, label: t(`patients.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {items.length === 0 && (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.placeholder}
        >
          {!lists && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
          {lists && (
            <PatientListPlaceholder
              lists={lists}
              filter={filter}
              text={text}
              onChangeFilter={setFilter}
            />
          )}
        </ScrollView>
      )}
      {items.length > 0 && (
        <FlashList
          key={filter}
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <PatientRow
              item={item}
              isSelected={isTwoPane && item.id === selectedId}
              onPress={openPatient}
            />
          )}
          ListHeaderComponent={
            <AppText variant="caption" color="textMuted" style={styles.count}>
              {t('patients.count', { count: items.length })}
            </AppText>
          }
          // A new search starts at its best match, not at the row that was on screen.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
      <FloatingButton
        icon={faUserPlus}
        label={t('patientForm.newPatient')}
        onPress={() => navigation.navigate('EditPatient')}
      />
    </Screen>
  );

  const detail = selectedId ? (
    <PatientDetailView key={selectedId} patientId={selectedId} />
  ) : (
    <DetailPlaceholder
      title={t('patientForm.patient')}
      prompt={t('patients.noSelection')}
      isListEmpty={items.length === 0}
    />
  );

  return <TwoPaneLayout list={list} detail={detail} />;
}

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.xs },
  filters: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  count: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg + spacing.xs },
  placeholder: { flexGrow: 1 },
  content: { paddingBottom: sizes.floatingButtonClearance },
});
