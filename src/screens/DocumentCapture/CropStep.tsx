import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCompress } from '@fortawesome/free-solid-svg-icons/faCompress';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, Button, ButtonRow, Screen } from '../../components/common';
import { ErrorNotice } from '../../components/media/ErrorNotice';
import { rotateArea, shrinkArea, WHOLE_IMAGE } from './cropArea';
import { CropEditor } from './CropEditor';
import { Toolbar } from './Toolbar';
import type { CaptureStep, DocumentDraft } from './useDocumentDraft';

interface Props {
  draft: DocumentDraft;
  step: Extract<CaptureStep, { name: 'crop' }>;
}

export function CropStep({ draft, step: { index, source, area: initialArea } }: Props): ReactNode {
  const { t } = useTranslation();
  const [area, setArea] = useState(initialArea);
  const tools = [
    {
      label: t('media.crop.rotate'),
      icon: faRotateRight,
      onPress: () => draft.rotateSource(index, source, rotateArea(area)),
    },
    { label: t('media.crop.shrink'), icon: faCompress, onPress: () => setArea(shrinkArea) },
    { label: t('media.crop.wholeImage'), icon: faExpand, onPress: () => setArea(WHOLE_IMAGE) },
  ];
  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={t('media.crop.title')}
          onBack={() => draft.setStep({ name: 'review' })}
        />
      }
      footer={
        <>
          <ErrorNotice error={draft.error} />
          <Toolbar tools={tools} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('media.retake')}
              onPress={() => draft.capturePages(index)}
            />
            <Button
              icon={faCheck}
              label={t('media.crop.accept')}
              isLoading={draft.isRunning}
              onPress={() => draft.cropPage(index, source, area)}
            />
          </ButtonRow>
        </>
      }
    >
      <CropEditor image={source} area={area} onChange={setArea} />
    </Screen>
  );
}
