// The one definition of Paraph's colours, for the app, the web pages, the
// mails and the certificate. Every text colour keeps 4.5:1 on its ground.

export const lightPalette = {
  surface: '#FFFFFF',
  canvas: '#F5F6F7',
  subtle: '#EBEDF0',
  line: '#DFE2E6',
  ink: '#000000',
  muted: '#5D6B82',
  accent: '#F7C645',
  'on-accent': '#000000',
  warning: '#846000',
  'warning-tint': '#FDF3D8',
  danger: '#A00000',
  'danger-tint': '#F9DEDE',
  success: '#006A31',
  'success-tint': '#F1FDF7',
  info: '#0061A7',
  'info-tint': '#E7F0F9',
  // A page and what is written on it look the same in both themes.
  paper: '#FFFFFF',
  pen: '#101B3D',
};

export type Palette = typeof lightPalette;
export type ColourName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  surface: '#0D0D0D',
  canvas: '#161616',
  subtle: '#1A1D23',
  line: '#24292E',
  ink: '#FFFFFF',
  muted: '#8993A4',
  warning: '#F9D16C',
  'warning-tint': '#3F2F03',
  danger: '#E87D7D',
  'danger-tint': '#370A0A',
  success: '#8CB59F',
  'success-tint': '#0E2713',
  info: '#66A9DA',
  'info-tint': '#102C3F',
};

/** Each is dark enough to carry white initials and to be read on paper. */
const RECIPIENT_COLOURS = [
  '#0061A7',
  '#B4430A',
  '#00753A',
  '#7B3FB5',
  '#B3205C',
  '#006F7A',
  '#846000',
  '#4A53C4',
] as const;

export function recipientColour(colourIndex: number): string {
  return (
    RECIPIENT_COLOURS[colourIndex % RECIPIENT_COLOURS.length] ??
    RECIPIENT_COLOURS[0]
  );
}
