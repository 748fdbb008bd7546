import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/common';
import type { RootScreenProps } from '../../routes/types';
import { useGetPatientMediaQuery } from '../../store/queries/mediaQueries';
import { sizes, spacing } from '../../styles/tokens';
import { MissingRecordScreen } from './MissingRecordScreen';
import { Pager } from './Pager';
import { StoredImageView } from './StoredImageView';
import { ViewerLayout } from './ViewerLayout';

const VARIANTS = ['original', 'scor'] as const;
type Variant = (typeof VARIANTS)[number];

export function DocumentViewerScreen({ route }: RootScreenProps<'DocumentViewer'>): ReactNode {
  const { t } = useTranslation();
  const { data } = useGetPatientMediaQuery(route.params.patientId);
  const record = data?.documents.find(({ id }) => id === route.params.documentId);
  const [pageNumber, setPageNumber] = useState(1);
  const [variant, setVariant] = useState<Variant>('original');

  if (!record) {
    return <MissingRecordScreen title={t('media.documents')} patientId={route.params.patientId} />;
  }
  const label = t('media.pageOfCount', { number: pageNumber, total: record.pages });
  const getPage = (number: number): number | undefined =>
    number >= 1 && number <= record.pages ? number : undefined;
  return (
    <ViewerLayout
      title={t(`media.documentTypes.${record.type}`)}
      record={record}
      controls={
        record.pages > 1 && (
          <Pager
            label={label}
            previous={{ label: t('media.viewer.previousPage'), target: getPage(pageNumber - 1) }}
            next={{ label: t('media.viewer.nextPage'), target: getPage(pageNumber + 1) }}
            onSelect={setPageNumber}
          />
        )
      }
    >
      <View style={styles.variants}>
        <SegmentedControl<Variant>
          options={VARIANTS.map(value => ({ value, label: t(`media.viewer.${value}`) }))}
          value={variant}
          onChange={setVariant}
        />
      </View>
      <StoredImageView {...{ record, label, pageNumber, variant }} />
    </ViewerLayout>
  );
}

const styles = StyleSheet.create({
  variants: {
    alignSelf: 'center',
    maxWidth: sizes.maxDialogWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    width: '100%',
  },
});
