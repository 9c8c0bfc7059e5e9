import { MARK } from '@paraph/domain/look/mark';
import sharp from 'sharp';

/** The mark, centred on a square. All lengths are in points. */
export interface Artwork {
  side: number;
  markSize: number;
  markColour: string;
  /** In the mark's own units, where a small picture needs a bolder line. */
  strokeWidth?: number;
  disc?: { diameter: number; colour: string };
}

function discPath(side: number, diameter: number): string {
  const radius = diameter / 2;
  const halfTurn = `a${radius},${radius} 0 1,0`;
  return `M${side / 2 - radius},${side / 2} ${halfTurn} ${diameter},0 ${halfTurn} ${-diameter},0`;
}

export function asPicture(
  { side, markSize, markColour, strokeWidth = MARK.strokeWidth, disc }: Artwork,
  pixelsPerPoint: number,
): ReturnType<typeof sharp> {
  const pixels = side * pixelsPerPoint;
  const margin = (side - markSize) / 2;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      ${disc ? `<path d="${discPath(side, disc.diameter)}" fill="${disc.colour}"/>` : ''}
      <path d="${MARK.path}" transform="translate(${margin} ${margin}) scale(${markSize / MARK.size})"
        fill="none" stroke="${markColour}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`),
  );
}

export function asVectorDrawable({
  side,
  markSize,
  markColour,
  strokeWidth = MARK.strokeWidth,
  disc,
}: Artwork): string {
  const margin = (side - markSize) / 2;
  const scale = markSize / MARK.size;
  const behind = disc
    ? `\n    <path android:pathData="${discPath(side, disc.diameter)}" android:fillColor="${disc.colour}" />`
    : '';

  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${side}dp" android:height="${side}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">${behind}
    <group
        android:translateX="${margin}" android:translateY="${margin}"
        android:scaleX="${scale}" android:scaleY="${scale}">
        <path
            android:pathData="${MARK.path}"
            android:strokeColor="${markColour}" android:strokeWidth="${strokeWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;
}
