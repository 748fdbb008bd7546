import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { fixedColors, useTheme } from '../../styles/theme';

/** The drawing of `assets/logo.svg`, for use on the header colour. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G fill="none" strokeLinecap="round">
          <Path
            d="M62.24 12.77A38 38 0 0 1 85.63 53.29M71.40 77.94A38 38 0 0 1 24.60 77.94M10.37 53.29A38 38 0 0 1 33.76 12.77"
            stroke={fixedColors.logoRing}
            strokeWidth={6}
          />
          <Path d="M48 34.5v27M34.5 48h27" stroke={colors.onHeader} strokeWidth={13} />
        </G>
        <G fill={colors.onHeader}>
          <Circle cx={48} cy={10} r={7.5} />
          <Circle cx={80.91} cy={67} r={7.5} />
          <Circle cx={15.09} cy={67} r={7.5} />
        </G>
      </Svg>
    </View>
  );
}
