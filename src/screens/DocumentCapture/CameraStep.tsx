import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, BackHeader, Screen } from '../../components/common';
import { Viewfinder } from '../../components/media/Viewfinder';
import { darkColors } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import type { DocumentDraft } from './useDocumentDraft';

interface Props {
  draft: DocumentDraft;
  index: number;
}

export function CameraStep({ draft, index }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={t('media.page', { number: index + 1 })}
          onBack={() => draft.setStep({ name: 'review' })}
        />
      }
    >
      <Viewfinder
        isBusy={draft.isRunning}
        error={draft.error}
        onShutter={takePicture => draft.photographPage(index, takePicture)}
      >
        <View style={styles.overlay}>
          <View
            style={[styles.guide, width > height ? styles.landscapeGuide : styles.portraitGuide]}
          />
          <AppText color="onHeader" isCentered style={styles.hint}>
            {t('media.scan.framingHint')}
          </AppText>
        </View>
      </Viewfinder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  guide: {
    aspectRatio: 3 / 4,
    borderColor: darkColors.primary,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
  portraitGuide: { maxHeight: '90%', width: '90%' },
  landscapeGuide: { height: '90%' },
  hint: {
    backgroundColor: darkColors.scrim,
    borderRadius: radii.control,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    position: 'absolute',
    top: spacing.sm,
  },
});
