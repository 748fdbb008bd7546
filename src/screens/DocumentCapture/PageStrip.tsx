import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { AppText, Touchable } from '../../components/common';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import type { DocumentDraft } from './useDocumentDraft';

export function PageStrip({ draft }: { draft: DocumentDraft }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pages, selectedIndex, selectPage } = draft;
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: (selectedIndex - 2) * (sizes.touchTarget + spacing.sm) });
  }, [selectedIndex]);

  return (
    <ScrollView ref={scrollRef} horizontal role="tablist" contentContainerStyle={styles.strip}>
      {pages.map(({ image }, index) => (
        <Touchable
          key={image.uri}
          role="tab"
          aria-label={t('media.page', { number: index + 1 })}
          aria-selected={index === selectedIndex}
          onPress={() => selectPage(index)}
          style={[
            styles.page,
            { borderColor: index === selectedIndex ? colors.primary : colors.border },
          ]}
        >
          <Image
            resizeMethod="resize"
            source={{ uri: image.uri }}
            style={StyleSheet.absoluteFill}
          />
          <AppText
            variant="captionStrong"
            color="onHeader"
            style={[styles.number, { backgroundColor: colors.header }]}
          >
            {index + 1}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
  page: {
    alignItems: 'flex-end',
    borderRadius: spacing.sm,
    borderWidth: 3,
    height: 64,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    width: sizes.touchTarget,
  },
  number: { borderTopLeftRadius: radii.chip, paddingHorizontal: spacing.xs + 1 },
});
