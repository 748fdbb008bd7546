import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useTheme } from '../../styles/theme';

export type { IconDefinition };

interface Props {
  /** Import each icon from its own module, since Metro would bundle the package's whole index. */
  icon: IconDefinition;
  color?: ColorName;
  size?: number;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ icon, color = 'primary', size = 18 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} color={colors[color]} size={size} />
    </View>
  );
}
