import type { Library } from '@domain/assistants/responder';
import { ALL_GUIDES } from './all';
import { missingGuides } from './derived/missing';
import { stepGuides } from './derived/steps';
import { LEXICON } from './language';
import { GAPS } from './language/gaps';
import { WORDING } from './wording';
import { STARTERS } from './written';

export const LIBRARY: Library = {
  guides: ALL_GUIDES,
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
  missingGuides,
};
