export type KeypadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'separator' | 'backspace';

/** More than any valid value has, so that an extra digit is refused instead of being dropped. */
const MAX_INPUT_LENGTH = 6;

/** Returns `input`, whose decimal separator is a point, after a press on `key`. */
export function applyKey(input: string, key: KeypadKey, fractionDigitCount: number): string {
  if (key === 'backspace') {
    return input.slice(0, -1);
  }
  const fraction = input.split('.')[1];
  if (key === 'separator') {
    return fraction === undefined && fractionDigitCount > 0 ? `${input || '0'}.` : input;
  }
  if (input.length >= MAX_INPUT_LENGTH || fraction?.length === fractionDigitCount) {
    return input;
  }
  return input + key;
}
