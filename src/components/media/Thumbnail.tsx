import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Icon } from '../common';
import { useStoredImage } from './useStoredImage';

interface Props {
  entityId: string;
  width: number;
  height: number;
}

/** The first page of a document or photo. It is decorative: its parent carries the label. */
export function Thumbnail({ entityId, width, height }: Props): ReactNode {
  const { colors } = useTheme();
  const { uri, errorCode } = useStoredImage({ entityId, pageNumber: 1, variant: 'thumbnail' });
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: colors.neutralFill, borderColor: colors.border, height, width },
      ]}
    >
      {uri ? (
        <Image resizeMethod="resize" source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : null}
      {errorCode ? <Icon icon={faCloudArrowDown} color="textMuted" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: spacing.sm,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
