import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const TILE_SIZE = 360;
const PALETTES = {
  light: { land: '#ECEEE8', park: '#CFE5C6', street: '#FFFFFF', avenue: '#FBEFC9' },
  dark: { land: '#1F2A2C', park: '#1F382D', street: '#324043', avenue: '#4A4A3C' },
};
const STREETS =
  'M0 40H360M0 125H210L360 125M90 215H360M0 300H360M40 0V360M125 40V300M210 0V360M290 125V360' +
  'M210 40L290 125M40 170H125M125 300L165 360M165 0V40';
const AVENUES = 'M0 215C90 215 90 170 180 170S270 215 360 215M330 0C330 120 250 240 330 360';

interface Props {
  width: number;
  height: number;
  offsetX: number;
  offsetY: number;
}

function listTileOrigins(offset: number, length: number): number[] {
  const firstOrigin = (offset % TILE_SIZE) - TILE_SIZE;
  const tileCount = Math.ceil(length / TILE_SIZE) + 2;
  return Array.from({ length: tileCount }, (_, index) => firstOrigin + index * TILE_SIZE);
}

/** A repeating drawing that suggests streets. It depicts no real town. */
export function StreetBackdrop({ width, height, offsetX, offsetY }: Props): ReactNode {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: palette.land }]}>
      <Svg width={width} height={height}>
        {listTileOrigins(offsetX, width).flatMap((x, column) =>
          listTileOrigins(offsetY, height).map((y, row) => (
            <G key={`${column}-${row}`} transform={`translate(${x} ${y})`} fill="none">
              <Rect x={48} y={48} width={69} height={69} rx={6} fill={palette.park} />
              <Rect x={133} y={223} width={69} height={69} rx={6} fill={palette.park} />
              <Path d={STREETS} stroke={palette.street} strokeWidth={5} />
              <Path d={AVENUES} stroke={palette.avenue} strokeWidth={9} />
            </G>
          )),
        )}
      </Svg>
    </View>
  );
}
