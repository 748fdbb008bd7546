import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCropSimple } from '@fortawesome/free-solid-svg-icons/faCropSimple';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, ButtonRow, ConfirmDialog, Screen } from '../../components/common';
import { ErrorNotice } from '../../components/media/ErrorNotice';
import { ZoomableImage } from '../../components/media/ZoomableImage';
import { MAX_PAGE_COUNT } from '../../domain/media';
import { spacing } from '../../styles/tokens';
import { PageStrip } from './PageStrip';
import { Toolbar } from './Toolbar';
import type { DocumentDraft, DraftPage } from './useDocumentDraft';

interface Props {
  header: ReactNode;
  draft: DocumentDraft;
  page: DraftPage;
  /** A sheet is open over the step, and shows the errors itself. */
  isCovered: boolean;
  onAccept(): void;
}

/** The legibility check: the selected page at full size, with the tools that correct it. */
export function ReviewStep({ header, draft, page, isCovered, onAccept }: Props): ReactNode {
  const { t } = useTranslation();
  const { pages, selectedIndex: index, isRunning } = draft;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isFull = pages.length >= MAX_PAGE_COUNT;

  const tools = [
    { label: t('media.retake'), icon: faCamera, onPress: () => draft.capturePages(index) },
    {
      label: t('media.scan.crop'),
      icon: faCropSimple,
      onPress: () => draft.setStep({ name: 'crop', index, source: page.source, area: page.area }),
    },
    {
      label: t('media.scan.moveEarlier'),
      icon: faArrowLeft,
      isDisabled: index === 0,
      onPress: () => draft.moveSelectedPage(-1),
    },
    {
      label: t('media.scan.moveLater'),
      icon: faArrowRight,
      isDisabled: index === pages.length - 1,
      onPress: () => draft.moveSelectedPage(1),
    },
    {
      label: t('media.scan.remove'),
      icon: faTrash,
      isDestructive: true,
      onPress: () => setIsConfirmingRemoval(true),
    },
  ].map(tool => ({ ...tool, isDisabled: isRunning || tool.isDisabled }));

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          {!isCovered && <ErrorNotice error={draft.error} />}
          {pages.length > 1 && <PageStrip draft={draft} />}
          <Toolbar tools={tools} />
          <ButtonRow>
            <Button
              variant="secondary"
              icon={isFull ? undefined : faPlus}
              label={isFull ? t('media.scan.pageLimit') : t('media.scan.addPage')}
              isDisabled={isFull}
              isLoading={isRunning}
              onPress={() => draft.capturePages(pages.length)}
            />
            <Button
              icon={faCheck}
              label={t('media.scan.accept')}
              isDisabled={isRunning}
              onPress={onAccept}
            />
          </ButtonRow>
        </>
      }
    >
      <AppText variant="captionStrong" isCentered style={styles.hint}>
        {t('media.scan.legibilityHint')}
      </AppText>
      <ZoomableImage
        key={page.image.uri}
        uri={page.image.uri}
        label={t('media.pageOfCount', { number: index + 1, total: pages.length })}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          isDestructive
          title={t('media.scan.removeTitle', { number: index + 1 })}
          message={t('media.scan.removeMessage')}
          confirmLabel={t('media.scan.confirmRemoval')}
          onCancel={() => setIsConfirmingRemoval(false)}
          onConfirm={() => {
            setIsConfirmingRemoval(false);
            draft.removeSelectedPage();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
