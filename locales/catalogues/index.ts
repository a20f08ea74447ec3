import type { Language } from '@/models/preferences';

import { ar } from './ar';
import { de } from './de';
import { type Catalogue, en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

export const CATALOGUES: Record<Language, Catalogue> = { en, es, pt, fr, de, ar };
