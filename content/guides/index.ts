import type { Library } from '@domain/assistants/responder';
import { CIVICS_GUIDES } from './derived/civics';
import { RECIPE_GUIDES } from './derived/recipes';
import { stepGuides } from './derived/steps';
import { SUBSTITUTE_GUIDES } from './derived/substitutes';
import { LEXICON } from './language';
import { GAPS } from './language/gaps';
import { WORDING } from './wording';
import { STARTERS, WRITTEN_GUIDES } from './written';

export const LIBRARY: Library = {
  guides: [...WRITTEN_GUIDES, ...RECIPE_GUIDES, ...SUBSTITUTE_GUIDES, ...CIVICS_GUIDES],
  lexicon: LEXICON,
  gaps: GAPS,
  wording: WORDING,
  starters: STARTERS,
  lastResorts: {
    migration: 'legal-help',
    dignity: 'dignity-overview',
    cooking: 'what-to-cook',
    customs: 'customs-rules',
    citizenship: 'n400-requirements',
  },
  stepGuides,
};
