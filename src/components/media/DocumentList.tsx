import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPatientMediaQuery } from '../../store/queries/mediaQueries';
import { AppText, Button, Card, DividedList, ListRow } from '../common';
import { Thumbnail } from './Thumbnail';
import { UploadStateTag } from './UploadStateTag';
import { useMediaLabels } from './useMediaLabels';

const COLLAPSED_ROW_COUNT = 3;

interface Props {
  patientId: string;
  isHiddenWhenEmpty?: boolean;
}

/** A card with a patient's documents, newest first. */
export function DocumentList({ patientId, isHiddenWhenEmpty = false }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatByline, formatDocument } = useMediaLabels();
  const documents = useGetPatientMediaQuery(patientId).currentData?.documents;
  const [isExpanded, setIsExpanded] = useState(false);

  if (!documents || (documents.length === 0 && isHiddenWhenEmpty)) {
    return null;
  }
  if (documents.length === 0) {
    return (
      <Card title={t('media.documents')}>
        <AppText color="textMuted">{t('media.noDocuments')}</AppText>
      </Card>
    );
  }
  const shownDocuments = isExpanded ? documents : documents.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card
      isList
      title={t('media.documents')}
      action={
        shownDocuments.length < documents.length && (
          <Button variant="text" label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
        )
      }
    >
      <DividedList>
        {shownDocuments.map(record => (
          <ListRow
            key={record.id}
            title={formatDocument(record)}
            subtitle={formatByline(record)}
            leading={<Thumbnail entityId={record.id} width={36} height={48} />}
            trailing={<UploadStateTag record={record} />}
            onPress={() =>
              navigation.navigate('DocumentViewer', { patientId, documentId: record.id })
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}
