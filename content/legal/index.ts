import type { LegalPage, LegalPageName } from '@domain/account/legal';
import type { Localized } from '@domain/common/language';
import { privacy } from './privacy';
import { rules } from './rules';
import { terms } from './terms';

export const legalPages: Record<LegalPageName, Localized<LegalPage>> = { terms, privacy, rules };
