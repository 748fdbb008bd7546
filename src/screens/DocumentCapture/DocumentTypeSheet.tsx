import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ChoiceChips } from '../../components/common';
import { ErrorNotice } from '../../components/media/ErrorNotice';
import { DOCUMENT_TYPES, type DocumentType } from '../../domain/media';
import type { DocumentDraft } from './useDocumentDraft';

interface Props {
  draft: DocumentDraft;
  onSave(type: DocumentType): void;
  onClose(): void;
}

export function DocumentTypeSheet({ draft, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<DocumentType>('prescription');
  return (
    <BottomSheet
      title={t('media.scan.typeTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('media.scan.save', { count: draft.pages.length })}
          isLoading={draft.isRunning}
          onPress={() => onSave(type)}
        />
      }
    >
      <ChoiceChips<DocumentType>
        label={t('media.scan.typeLabel')}
        options={DOCUMENT_TYPES.map(value => ({ value, label: t(`media.documentTypes.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <ErrorNotice error={draft.error} />
    </BottomSheet>
  );
}
