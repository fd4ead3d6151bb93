// The icon font holds 7,000 glyphs in 1.3 MB. The web build takes only those that the app names.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const APP = path.dirname(require.resolve('../package.json'));
const SOURCE_FOLDERS = [
  'app',
  'components',
  'context',
  'hooks',
  'navigation',
  'utils',
  '../common',
];
const OUTPUT = path.join(APP, '.expo', 'icons');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`);
const GLYPHS = require.resolve(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);

const sourcesIn = (folder) =>
  readdirSync(path.join(APP, folder), { recursive: true })
    .filter((name) => /(?<!\.test)\.js$/.test(name))
    .map((name) => readFileSync(path.join(APP, folder, name), 'utf8'));

/** Every glyph whose name is a whole quoted string somewhere in the app. */
function glyphsInUse() {
  const sources = SOURCE_FOLDERS.flatMap(sourcesIn).join();
  const quoted = new Set(sources.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.fromEntries(Object.entries(require(GLYPHS)).filter(([name]) => quoted.has(name)));
}

/** Writes the small font and its glyph map, and gives their paths by those of the full ones. */
async function subsetIcons() {
  const glyphs = glyphsInUse();
  const fullFont = readFileSync(FONT);
  const hash = createHash('sha256').update(JSON.stringify(glyphs)).update(fullFont).digest('hex');
  const [fontFile, glyphsFile] = ['font', 'glyphs'].map((part) =>
    path.join(OUTPUT, `${part}-${hash.slice(0, 12)}.json`),
  );
  if (!existsSync(glyphsFile)) {
    const characters = String.fromCodePoint(...Object.values(glyphs));
    const font = await subsetFont(fullFont, characters, {
      targetFormat: 'woff2',
      noLayoutClosure: true,
    });
    mkdirSync(OUTPUT, { recursive: true });
    // As a data address the font arrives with the code, so no icon waits for a second request.
    writeFileSync(fontFile, JSON.stringify(`data:font/woff2;base64,${font.toString('base64')}`));
    writeFileSync(glyphsFile, JSON.stringify(glyphs));
  }
  return { [FONT]: fontFile, [GLYPHS]: glyphsFile };
}

module.exports = { subsetIcons };
