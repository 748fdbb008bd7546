import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BackHeader,
  Button,
  ButtonRow,
  Card,
  FormTextField,
  IconText,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components/common';
import { ErrorNotice } from '../../components/media/ErrorNotice';
import { useCameraAccess } from '../../components/media/useCameraAccess';
import { useImageTask } from '../../components/media/useImageTask';
import { usePatientTitle } from '../../components/usePatientTitle';
import { ZoomableImage } from '../../components/media/ZoomableImage';
import { type PhotoDetails, photoDetailsSchema } from '../../domain/media';
import type { RootScreenProps } from '../../routes/types';
import { fitToUploadLimits } from '../../services/media/imagePreparation';
import { savePhoto } from '../../services/media/mediaCommands';
import type { ImageFile } from '../../services/platform/imageProcessor';
import { useServices } from '../../store/hooks';
import { useGetPatientMediaQuery } from '../../store/queries/mediaQueries';
import { radii } from '../../styles/tokens';
import { BodySiteField } from './BodySiteField';
import { PhotoCamera } from './PhotoCamera';

export function MedicalPhotoScreen({
  navigation,
  route,
}: RootScreenProps<'MedicalPhoto'>): ReactNode {
  const { patientId, visitId = null } = route.params;
  const { t } = useTranslation();
  const { platform, session } = useServices();
  const { showToast } = useToast();
  const title = usePatientTitle(t('media.photo.title'), patientId);
  const sites = useGetPatientMediaQuery(patientId).data?.sites;
  const access = useCameraAccess();
  const { isRunning, error, runTask } = useImageTask();
  const [image, setImage] = useState<ImageFile | null>(null);
  const [isRetaking, setIsRetaking] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(image !== null);
  const { control, formState, handleSubmit, setValue } = useForm<PhotoDetails>({
    resolver: zodResolver(photoDetailsSchema),
    defaultValues: { bodySite: '', comment: '' },
  });
  const bodySite = useWatch({ control, name: 'bodySite' });

  // Most photos follow up the site that was photographed last.
  const hasDefaultSite = useRef(false);
  useEffect(() => {
    if (sites && !hasDefaultSite.current) {
      hasDefaultSite.current = true;
      setValue('bodySite', sites[0]?.bodySite ?? '');
    }
  }, [setValue, sites]);

  function captureImage(getImageUri: () => Promise<string | null>): Promise<void> {
    return runTask(async () => {
      const uri = await getImageUri();
      if (uri !== null) {
        setImage(await fitToUploadLimits(platform.imageProcessor, uri));
        setIsRetaking(false);
      }
    });
  }

  if (image === null || isRetaking) {
    const onBack = isRetaking ? () => setIsRetaking(false) : undefined;
    return (
      <>
        <PhotoCamera
          header={<BackHeader title={title} onBack={onBack} />}
          access={access}
          sites={sites ?? []}
          bodySite={bodySite}
          isBusy={isRunning}
          error={error}
          onBodySiteChange={name => setValue('bodySite', name)}
          onCapture={captureImage}
        />
        {discardDialog}
      </>
    );
  }

  const submitPhoto = handleSubmit(details =>
    runTask(async () => {
      await savePhoto(session.getWorkspace(), { ...details, patientId, visitId, image });
      showToast({ message: t('media.photo.saved') });
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        <>
          {/* The chips can be scrolled out of view, so their error is repeated by the button. */}
          <ErrorNotice error={error ?? formState.errors.bodySite?.message} />
          <ButtonRow>
            <Button
              variant="secondary"
              icon={faCamera}
              label={t('media.retake')}
              isDisabled={isRunning}
              onPress={() => setIsRetaking(true)}
            />
            <Button label={t('common.save')} isLoading={isRunning} onPress={submitPhoto} />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.preview}>
        <ZoomableImage uri={image.uri} label={t('media.photo.preview')} />
      </View>
      <Card>
        <BodySiteField control={control} sites={sites ?? []} />
        <FormTextField
          multiline
          control={control}
          name="comment"
          label={t('media.photo.comment')}
          placeholder={t('media.photo.commentPlaceholder')}
        />
        <IconText
          variant="caption"
          color="textMuted"
          icon={faLock}
          text={t('media.photo.privacy')}
        />
      </Card>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card, height: 240, overflow: 'hidden' },
});
