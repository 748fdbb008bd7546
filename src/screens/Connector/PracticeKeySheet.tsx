import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomSheet, Button, Field, Notice, useToast } from '../../components/common';
import { usePlatform } from '../../components/PlatformContext';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface Props {
  practiceKey: string;
  onClose(): void;
}

export function PracticeKeySheet({ practiceKey, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { apiUrl, sharing } = usePlatform();
  const { showError } = useToast();
  const values = [
    { label: t('connector.key.title'), text: practiceKey },
    { label: t('connector.key.serverAddress'), text: apiUrl },
  ];
  return (
    <BottomSheet
      title={t('connector.key.newTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('connector.key.share')}
          icon={faShareNodes}
          onPress={() => sharing.shareText(practiceKey).catch(showError)}
        />
      }
    >
      <Notice tone="warning" message={t('connector.key.shownOnce')} />
      {values.map(({ label, text }) => (
        <Field key={label} label={label}>
          <View style={[styles.value, { backgroundColor: colors.background }]}>
            <AppText selectable variant="bodyMedium">
              {text}
            </AppText>
          </View>
        </Field>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  value: { borderRadius: radii.control, padding: spacing.md },
});
