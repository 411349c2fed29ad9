import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from './glyphs.json';

/** Material Community Icons. To use one that is not here yet, name it and run `npm run icons`. */
export const Glyph = createIconSet(glyphs, 'OrillasIcons', require('../../assets/icons.ttf'));
