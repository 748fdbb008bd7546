import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { typography } from '../../src/styles/tokens';

const FONT_DIRECTORY = join(__dirname, '../../src/assets/fonts');

/** Returns the font's own line height, in ems, from its `hhea` and `head` tables. */
function readLineHeight(fontFamily: string) {
  const font = readFileSync(join(FONT_DIRECTORY, `${fontFamily}.ttf`));
  const getTableOffset = (tag: string) => font.readUInt32BE(font.indexOf(tag) + 8);
  const ascent = font.readInt16BE(getTableOffset('hhea') + 4);
  const descent = font.readInt16BE(getTableOffset('hhea') + 6);
  return (ascent - descent) / font.readUInt16BE(getTableOffset('head') + 18);
}

test.each(Object.entries(typography))(
  'the %s line height holds the font, so that iOS clips no accent',
  (_variant, { fontFamily, fontSize, lineHeight }) => {
    expect(lineHeight).toBeGreaterThanOrEqual(readLineHeight(fontFamily) * fontSize);
  },
);
