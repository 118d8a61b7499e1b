// Cuts the fonts down to what the web app draws. Metro runs this as it starts, and resolves `web-fonts` to the result.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { sourceFiles } from './fingerprint.js';
import { generatedDir, writeGenerated } from './generated.js';
import { appDir } from './paths.js';

const require = createRequire(path.join(appDir, 'package.json'));

const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER_WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
const CUT = {
  targetFormat: 'woff2',
  keepFeatures: ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
};

// A browser fetches `extended` only for a name that needs it, and draws other scripts in the phone's own font.
const UNICODE_RANGES = {
  latin: 'U+20-7E, U+A0-FF, U+2009-203A, U+20AC, U+2190-2193, U+2212, U+2248, U+2260-2265, U+2713',
  extended:
    'U+100-17F, U+1A0-1B0, U+218-21B, U+2BB-2BC, U+300-328, U+384-3CE, U+400-45F, U+490-491, U+1EA0-1EF9',
};

const codePointsIn = (unicodeRange) =>
  unicodeRange.split(', ').flatMap((range) => {
    const [first, last = first] = range
      .slice(2)
      .split('-')
      .map((hex) => parseInt(hex, 16));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });

/** The glyphs whose name stands in quotes in `source`, each with its outline, which the tab bar derives. */
export const glyphsNamedIn = (source, glyphs) => {
  const quoted = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, ''))),
  );
};

const appSource = () =>
  sourceFiles(path.join(appDir, 'src'))
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => fs.readFileSync(file, 'utf8'))
    .join('\n');

/** Cuts one face, unless an earlier run has, and gives its entry in the generated module. */
const cutFace = async ({ family, part, source, codePoints, descriptors }) => {
  const font = fs.readFileSync(require.resolve(source));
  const hash = createHash('sha256')
    .update(font)
    .update(JSON.stringify([codePoints, CUT]));
  const name = `${part}-${family}-${hash.digest('hex').slice(0, 8)}.woff2`;
  if (!fs.existsSync(path.join(generatedDir, name))) {
    const { default: subsetFont } = await import('subset-font');
    writeGenerated(name, await subsetFont(font, String.fromCodePoint(...codePoints), CUT));
  }
  return `{ asset: require('./${name}'), ...${JSON.stringify({ family, part, descriptors })} }`;
};

export const cutWebFonts = async () => {
  const glyphs = glyphsNamedIn(appSource(), require(`${ICON_SETS}/glyphmaps/Ionicons.json`));
  const iconFace = {
    family: 'ionicons',
    part: 'icons',
    source: `${ICON_SETS}/Fonts/Ionicons.ttf`,
    codePoints: Object.values(glyphs),
    descriptors: { display: 'block' },
  };
  const textFaces = INTER_WEIGHTS.flatMap((weight) =>
    Object.entries(UNICODE_RANGES).map(([part, unicodeRange]) => ({
      family: `Inter_${weight}`,
      part,
      source: `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
      codePoints: codePointsIn(unicodeRange),
      descriptors: { display: 'swap', unicodeRange },
    })),
  );
  const faces = await Promise.all([iconFace, ...textFaces].map(cutFace));
  writeGenerated(
    'webFonts.js',
    `export const glyphs = ${JSON.stringify(glyphs)};\nexport const faces = [\n${faces.join(',\n')}\n];\n`,
  );
};
