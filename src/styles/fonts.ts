/** PostScript names. Each is also the name of its file in `assets/fonts`. */
export const FONTS = {
  medium: 'Manrope-Medium',
  semibold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
};
