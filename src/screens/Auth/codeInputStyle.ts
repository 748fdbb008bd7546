import type { TextStyle } from 'react-native';
import { fonts } from '../../styles/tokens';

/** Large, spaced characters, to compare with a code read from elsewhere. */
export const codeInputStyle: TextStyle = {
  fontFamily: fonts.bold,
  fontSize: 22,
  letterSpacing: 4,
  textAlign: 'center',
};
