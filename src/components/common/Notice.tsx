import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import type { IconDefinition } from './Icon';
import { IconText } from './IconText';
import { Touchable } from './Touchable';
import { useAlertAnnouncement } from './useAlertAnnouncement';

/** The border separates a pale fill from the screen's background. */
const BORDER_ALPHA_HEX = '26';

const TONE_ICONS: Record<Tone, IconDefinition> = {
  primary: faCircleInfo,
  neutral: faCircleInfo,
  warning: faTriangleExclamation,
  success: faCircleCheck,
  danger: faCircleExclamation,
  colleague: faUserCheck,
  instruction: faThumbtack,
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconDefinition;
  action?: { label: string; onPress(): void };
}

/** An inline message. Warnings and errors are announced as alerts. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isAlert = tone === 'warning' || tone === 'danger';
  useAlertAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] + BORDER_ALPHA_HEX },
      ]}
    >
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'polite' : undefined}
        style={styles.text}
      >
        <IconText icon={icon} text={title ?? message} variant="captionStrong" color={tone} />
        {title !== undefined && <AppText color={tone}>{message}</AppText>}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="bodyStrong" color={tone} isCentered style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
  },
  text: { flex: 1, gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  action: {
    justifyContent: 'center',
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
