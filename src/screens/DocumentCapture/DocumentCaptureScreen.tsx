import { faFileMedical } from '@fortawesome/free-solid-svg-icons/faFileMedical';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  EmptyState,
  LoadingState,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components/common';
import { CameraDeniedState } from '../../components/media/CameraDeniedState';
import { ErrorNotice } from '../../components/media/ErrorNotice';
import { useCameraAccess } from '../../components/media/useCameraAccess';
import { usePatientTitle } from '../../components/usePatientTitle';
import type { DocumentType } from '../../domain/media';
import type { RootScreenProps } from '../../routes/types';
import { saveDocument } from '../../services/media/mediaCommands';
import { useServices } from '../../store/hooks';
import { CameraStep } from './CameraStep';
import { CropStep } from './CropStep';
import { DocumentTypeSheet } from './DocumentTypeSheet';
import { ReviewStep } from './ReviewStep';
import { type DocumentDraft, useDocumentDraft } from './useDocumentDraft';

export function DocumentCaptureScreen({
  navigation,
  route,
}: RootScreenProps<'DocumentCapture'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { showToast } = useToast();
  const title = usePatientTitle(t('media.scan.title'), route.params.patientId);
  const access = useCameraAccess();
  const draft = useDocumentDraft();
  const { pages, step } = draft;
  const { discardDialog, allowLeaving } = useDiscardGuard(pages.length > 0 || step.name === 'crop');
  const [isChoosingType, setIsChoosingType] = useState(false);

  const hasOpenedScanner = useRef(false);
  useEffect(() => {
    if (access === 'granted' && !hasOpenedScanner.current) {
      hasOpenedScanner.current = true;
      void draft.capturePages(0);
    }
  }, [access, draft]);

  function saveDraft(type: DocumentType): Promise<void> {
    return draft.runTask(async () => {
      const images = pages.map(page => page.image);
      await saveDocument(session.getWorkspace(), { ...route.params, type, pages: images });
      showToast({ message: t('media.scan.saved') });
      allowLeaving();
      navigation.goBack();
    });
  }

  function renderStep(): ReactNode {
    const header = <BackHeader title={title} />;
    const page = pages[draft.selectedIndex];
    if (step.name === 'camera') {
      return <CameraStep draft={draft} index={step.index} />;
    }
    if (step.name === 'crop') {
      return <CropStep key={step.source.uri} draft={draft} step={step} />;
    }
    if (page) {
      return (
        <ReviewStep
          {...{ header, draft, page }}
          isCovered={isChoosingType}
          onAccept={() => setIsChoosingType(true)}
        />
      );
    }
    return (
      <Screen header={header}>
        {access === 'pending' && <LoadingState />}
        {access === 'denied' && <CameraDeniedState />}
        {access === 'granted' && <NoPagesState draft={draft} />}
      </Screen>
    );
  }

  return (
    <>
      {renderStep()}
      {isChoosingType && (
        <DocumentTypeSheet
          draft={draft}
          onSave={saveDraft}
          onClose={() => setIsChoosingType(false)}
        />
      )}
      {discardDialog}
    </>
  );
}

function NoPagesState({ draft }: { draft: DocumentDraft }): ReactNode {
  const { t } = useTranslation();
  if (draft.isRunning) {
    return <LoadingState />;
  }
  return (
    <>
      <ErrorNotice error={draft.error} />
      <EmptyState
        icon={faFileMedical}
        title={t('media.scan.emptyTitle')}
        message={t('media.scan.emptyMessage')}
        action={{ label: t('media.scan.start'), onPress: () => draft.capturePages(0) }}
      />
      <Button
        variant="text"
        label={t('media.scan.useCamera')}
        onPress={() => draft.setStep({ name: 'camera', index: 0 })}
      />
    </>
  );
}
