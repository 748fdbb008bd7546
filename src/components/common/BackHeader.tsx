import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { StaleDataNotice } from '../StaleDataNotice';
import { AppText } from './AppText';
import { HeaderBand } from './HeaderBand';
import { IconButton } from './IconButton';
import { DetailPaneContext } from './TwoPaneLayout';
import { useAndroidBack } from './useAndroidBack';

interface Props {
  title?: string;
  /** Chips and icon buttons at the end of the header, in the `onHeader` colour. */
  actions?: ReactNode;
  /** Replaces the navigator's `goBack`, for Android's back button too. */
  onBack?(): void;
}

export function BackHeader({ title, actions, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInDetailPane = useContext(DetailPaneContext);
  useAndroidBack(onBack);
  return (
    <HeaderBand>
      <View style={[styles.row, isInDetailPane && styles.rowWithoutBackButton]}>
        {!isInDetailPane && (
          <IconButton
            icon={faChevronLeft}
            label={t('common.back')}
            color="onHeader"
            onPress={onBack ?? navigation.goBack}
          />
        )}
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {actions}
      </View>
      {!isInDetailPane && <StaleDataNotice />}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', minHeight: 60, padding: spacing.xs },
  rowWithoutBackButton: { paddingLeft: spacing.lg },
  title: { flex: 1, marginRight: spacing.sm },
});
