import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { FONTS } from '../../src/config/theme';

const FONT_PATHS = ['400Regular', '500Medium', '700Bold', '900Black'].map((weight) =>
  require.resolve(`@expo-google-fonts/dm-sans/${weight}/DMSans_${weight}.ttf`),
);

/** The font's name table holds the PostScript name in UTF-16, whose ASCII letters alternate with zero bytes. */
const readPostScriptName = (fontPath) =>
  /DMSans-[A-Z][a-z]+/.exec(readFileSync(fontPath, 'latin1').replaceAll('\0', ''))[0];
const getFileStem = (fontPath) => path.basename(fontPath, '.ttf');

test('each font has the name by which the platform finds its embedded file', () => {
  expect(Object.values(FONTS)).toEqual(FONT_PATHS.map(Platform.OS === 'ios' ? readPostScriptName : getFileStem));
});
