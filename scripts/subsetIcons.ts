// Cuts Material Community Icons (1.3 MB) down to those that the source names.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { main } from './commands';

const FAMILY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

main(async () => {
  const all: Record<string, number> = JSON.parse(
    readFileSync(`${FAMILY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
  );
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const used = Object.entries(all).filter(([name]) => quoted.has(name));

  const characters = String.fromCodePoint(...used.map(([, code]) => code));
  const font = readFileSync(`${FAMILY}/Fonts/MaterialCommunityIcons.ttf`);
  writeFileSync('assets/icons.ttf', await subsetFont(font, characters, { targetFormat: 'sfnt' }));
  writeFileSync('src/icons/glyphs.json', `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
});
