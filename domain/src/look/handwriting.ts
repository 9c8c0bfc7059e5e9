/** The hands that a typed signature can take, on screen and in the PDF. */
export const HANDWRITINGS = [
  'dancing_script',
  'caveat',
  'great_vibes',
] as const;
export type Handwriting = (typeof HANDWRITINGS)[number];

export const DEFAULT_HANDWRITING: Handwriting = 'dancing_script';

/** PostScript names. Each is also the name of its file in `assets/fonts`. */
export const HANDWRITING_FONTS: Record<Handwriting, string> = {
  dancing_script: 'DancingScript-Regular',
  caveat: 'Caveat-Regular',
  great_vibes: 'GreatVibes-Regular',
};
