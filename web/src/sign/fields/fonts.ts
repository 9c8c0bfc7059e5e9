import '@fontsource/caveat/400.css';
import '@fontsource/dancing-script/400.css';
import '@fontsource/great-vibes/400.css';
import type { Handwriting } from '@paraph/domain/look/handwriting';

export const TEXT_FAMILY = 'Manrope Variable';

/** A browser fetches one of these only once some text is set in it. */
export const HANDWRITING_FAMILIES: Record<Handwriting, string> = {
  dancing_script: 'Dancing Script',
  caveat: 'Caveat',
  great_vibes: 'Great Vibes',
};

export function fontStack(family: string): string {
  return `'${family}', sans-serif`;
}
