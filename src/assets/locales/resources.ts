import { de } from './de/texts';
import { en } from './en/texts';
import { es } from './es/texts';
import { fr } from './fr/texts';
import { it } from './it/texts';
import { nl } from './nl/texts';

export const resources = { en, de, fr, es, it, nl };
