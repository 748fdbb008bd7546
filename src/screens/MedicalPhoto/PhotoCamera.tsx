import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Chip, IconButton, LoadingState, Screen } from '../../components/common';
import { CameraDeniedState } from '../../components/media/CameraDeniedState';
import { ErrorNotice } from '../../components/media/ErrorNotice';
import type { CameraAccess } from '../../components/media/useCameraAccess';
import { Viewfinder } from '../../components/media/Viewfinder';
import { usePlatform } from '../../components/PlatformContext';
import { type BodySitePhotos, isSameBodySite } from '../../domain/media';
import { spacing } from '../../styles/tokens';
import { PreviousPhoto } from './PreviousPhoto';

interface Props {
  header: ReactNode;
  access: CameraAccess;
  sites: readonly BodySitePhotos[];
  bodySite: string;
  isBusy: boolean;
  error: unknown;
  onBodySiteChange(bodySite: string): void;
  /** `getImageUri` resolves to null if the user cancels. */
  onCapture(getImageUri: () => Promise<string | null>): void;
}

export function PhotoCamera(props: Props): ReactNode {
  const { header, access, sites, bodySite, isBusy, error, onBodySiteChange, onCapture } = props;
  const { t } = useTranslation();
  const { gallery } = usePlatform();
  const selectedSite = sites.find(site => isSameBodySite(site.bodySite, bodySite));
  const galleryAction = {
    icon: faImages,
    label: t('media.photo.fromGallery'),
    isDisabled: isBusy,
    onPress: () => onCapture(() => gallery.pickImage()),
  };

  if (access !== 'granted') {
    return (
      <Screen header={header} footer={<Button variant="secondary" {...galleryAction} />}>
        <ErrorNotice error={error} />
        {access === 'denied' ? <CameraDeniedState /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      {sites.length > 0 && (
        <View role="radiogroup" aria-label={t('media.photo.bodySite')}>
          <ScrollView horizontal contentContainerStyle={styles.chips}>
            {sites.map(site => (
              <Chip
                key={site.bodySite}
                role="radio"
                label={site.bodySite}
                isSelected={site === selectedSite}
                onPress={() => onBodySiteChange(site.bodySite)}
              />
            ))}
            <Chip
              role="radio"
              label={t('media.photo.newSite')}
              isSelected={!selectedSite}
              onPress={() => onBodySiteChange('')}
            />
          </ScrollView>
        </View>
      )}
      <Viewfinder
        isBusy={isBusy}
        error={error}
        onShutter={onCapture}
        leadingAction={<IconButton color="onHeader" fill="header" {...galleryAction} />}
      >
        {selectedSite && <PreviousPhoto photo={selectedSite.photos[0]} />}
      </Viewfinder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
