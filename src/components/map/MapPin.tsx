import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faExclamation } from '@fortawesome/free-solid-svg-icons/faExclamation';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { VisitStatus } from '../../domain/entities';
import { type ColorName, useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { AppText, Icon, type IconDefinition } from '../common';

export const PIN_SIZE = 48;
const HEAD_HEIGHT = 38;
const PIN_PATH = 'M24 46.5C21 40 7.5 31 7.5 19a16.5 16.5 0 0 1 33 0C40.5 31 27 40 24 46.5Z';

interface PinStyle {
  fill: ColorName;
  outline: ColorName;
  /** Repeats the status, so that colour is not its only signal. */
  badge?: IconDefinition;
}

// The visits that remain are solid, so that they stand out from the finished ones.
const STATUS_STYLES: Record<VisitStatus, PinStyle> = {
  planned: { fill: 'primary', outline: 'surface' },
  inProgress: { fill: 'warning', outline: 'surface', badge: faPlay },
  done: { fill: 'successFill', outline: 'success', badge: faCheck },
  missed: { fill: 'dangerFill', outline: 'danger', badge: faExclamation },
  cancelled: { fill: 'neutralFill', outline: 'neutral', badge: faXmark },
};

function PinShape({ fill, outline, children }: PinStyle & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    // Android measures a marker's bitmap from this view, which must not be flattened away.
    <View aria-hidden collapsable={false} style={styles.pin}>
      <Svg width={PIN_SIZE} height={PIN_SIZE}>
        <Path d={PIN_PATH} fill={colors[fill]} stroke={colors[outline]} strokeWidth={2} />
      </Svg>
      <View style={styles.head}>{children}</View>
    </View>
  );
}

interface VisitPinProps {
  number: number;
  status: VisitStatus;
  /** How many further visits share the position. */
  otherVisitCount?: number;
}

export function VisitPin({ number, status, otherVisitCount = 0 }: VisitPinProps): ReactNode {
  const { colors } = useTheme();
  const { badge, fill, outline } = STATUS_STYLES[status];
  const isSolid = outline === 'surface';
  const badgeColors = {
    backgroundColor: colors[isSolid ? fill : outline],
    borderColor: colors.surface,
  };
  return (
    <PinShape fill={fill} outline={outline}>
      <AppText variant="bodyStrong" color={isSolid ? 'surface' : outline} allowFontScaling={false}>
        {number}
      </AppText>
      {badge && (
        <View style={[styles.badge, styles.statusBadge, badgeColors]}>
          <Icon icon={badge} color="surface" size={9} />
        </View>
      )}
      {otherVisitCount > 0 && (
        <View style={[styles.badge, styles.countBadge, badgeColors]}>
          <AppText
            variant="bodyStrong"
            color="surface"
            allowFontScaling={false}
            style={styles.count}
          >
            +{otherVisitCount}
          </AppText>
        </View>
      )}
    </PinShape>
  );
}

export function HomePin(): ReactNode {
  return (
    <PinShape fill="primary" outline="surface">
      <Icon icon={faHouse} color="onPrimary" size={16} />
    </PinShape>
  );
}

const styles = StyleSheet.create({
  pin: { height: PIN_SIZE, width: PIN_SIZE },
  head: {
    alignItems: 'center',
    height: HEAD_HEIGHT,
    justifyContent: 'center',
    position: 'absolute',
    width: PIN_SIZE,
  },
  badge: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    height: 18,
    justifyContent: 'center',
    minWidth: 18,
    position: 'absolute',
    top: 0,
  },
  statusBadge: { right: 0 },
  countBadge: { left: 0, paddingHorizontal: 2 },
  count: { fontSize: 10, lineHeight: 14 },
});
