import type { TextStyle } from '@paraph/domain/rules/fieldText';
import type { Size } from '@paraph/domain/rules/ink';
import { type ReactElement, useEffect, useReducer } from 'react';

import { fittingSize, measuringFont } from './fittingSize';
import { fontStack, TEXT_FAMILY } from './fonts';

interface FittedTextProps {
  text: string;
  family: string;
  style: TextStyle;
  /** In points. The text scales with the element that stands for this box. */
  box: Size;
}

export function FittedText({
  text,
  family,
  style,
  box,
}: FittedTextProps): ReactElement {
  const [, measureAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const font = measuringFont(family);
    document.fonts.load(font, text).then(measureAgain, measureAgain);
  }, [family, text]);

  const size = fittingSize(text, family, style, box) ?? style.minSize;
  const scaled = (points: number): string => `${(100 * points) / box.width}cqw`;

  return (
    <span className='value-text'>
      <span
        dir='auto'
        style={{
          paddingInline: scaled(style.padding),
          fontFamily: fontStack(family),
          fontSize: scaled(size),
          fontVariantLigatures: family === TEXT_FAMILY ? 'inherit' : 'normal',
          lineHeight: style.lineHeight,
          textAlign: style.align === 'left' ? 'start' : style.align,
          whiteSpace: style.wraps ? 'pre-wrap' : 'pre',
        }}>
        {text}
      </span>
    </span>
  );
}
