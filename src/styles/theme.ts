import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

export const lightColors = {
  primary: '#0B7577',
  primaryFill: '#E4F1EF',
  onPrimary: '#FFFFFF',
  header: '#0B7577',
  headerFill: '#095E60',
  onHeader: '#FFFFFF',
  accent: '#23A2A4',
  background: '#E4F1EF',
  surface: '#FFFFFF',
  text: '#191919',
  textMuted: '#55636A',
  border: '#DCE5E4',
  /** The outline of a control, which needs a contrast of 3:1. */
  outline: '#7C8F91',
  inverseSurface: '#172526',
  onInverseSurface: '#EEF5F5',
  inversePrimary: '#5FD0D1',
  scrim: 'rgba(6, 24, 25, 0.55)',
  neutral: '#35566B',
  neutralFill: '#E9F0F4',
  warning: '#9A4A00',
  warningFill: '#FEF2E6',
  success: '#00704F',
  successFill: '#E6F8EB',
  danger: '#B42323',
  dangerFill: '#FDE8E8',
  colleague: '#5B3FA8',
  colleagueFill: '#F0EBFC',
  instruction: '#6B4E00',
  instructionFill: '#FFF6D9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#5FD0D1',
  primaryFill: '#123738',
  onPrimary: '#06282A',
  header: '#0C3B3D',
  headerFill: '#082C2E',
  onHeader: '#FFFFFF',
  accent: '#23A2A4',
  background: '#0D1718',
  surface: '#172526',
  text: '#EEF5F5',
  textMuted: '#A3B4B6',
  border: '#2A3C3E',
  outline: '#667C7E',
  inverseSurface: '#EEF5F5',
  onInverseSurface: '#191919',
  inversePrimary: '#0B7577',
  scrim: 'rgba(0, 0, 0, 0.7)',
  neutral: '#B5CDDD',
  neutralFill: '#22323C',
  warning: '#FFC58A',
  warningFill: '#3D2A14',
  success: '#86E0B8',
  successFill: '#14352A',
  danger: '#FFA8A8',
  dangerFill: '#411C1C',
  colleague: '#CDBBFF',
  colleagueFill: '#2D2548',
  instruction: '#FFE08A',
  instructionFill: '#3A3012',
};

/** A meaning with two colours: `colors[tone]` for text and `colors[`${tone}Fill`]` behind it. */
export type Tone =
  'primary' | 'neutral' | 'warning' | 'success' | 'danger' | 'colleague' | 'instruction';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

/** Follows the system's setting. The app calls it once, and provides the result. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Colours that are the same in light and dark. Every maps app draws the user as a blue dot. */
export const fixedColors = {
  logoRing: '#8FE3E0',
  userDot: '#1A73E8',
  userDotBorder: '#FFFFFF',
  userDotHalo: 'rgba(26, 115, 232, 0.22)',
};
