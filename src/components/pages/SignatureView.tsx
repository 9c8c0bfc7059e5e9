import { HANDWRITING_FONTS } from '@paraph/domain/look/handwriting';
import { grown, TYPED_SIGNATURE } from '@paraph/domain/rules/fieldText';
import { fitInk, type Size } from '@paraph/domain/rules/ink';
import type { Signature, Strokes } from '@paraph/domain/schemas/signatures';
import { type ReactNode, useMemo } from 'react';

import { FittedText } from './FittedText';
import { InkView } from './InkView';

interface DrawnSignatureProps {
  strokes: Strokes;
  size: Size;
  magnification: number;
}

function DrawnSignature({
  strokes,
  size,
  magnification,
}: DrawnSignatureProps): ReactNode {
  const { width, height } = size;
  const ink = useMemo(
    () => fitInk(strokes, { width, height }),
    [strokes, width, height],
  );

  return <InkView ink={ink} size={size} magnification={magnification} />;
}

interface SignatureViewProps {
  signature: Signature;
  /** On a page, the field in points. Elsewhere, the room on screen. */
  size: Size;
  magnification?: number;
  /** How oversized the page is. */
  growth?: number;
}

/** In the pen's colour, so it belongs on a paper ground in both themes. */
export function SignatureView({
  signature,
  size,
  magnification = 1,
  growth,
}: SignatureViewProps): ReactNode {
  return signature.kind === 'drawn' ? (
    <DrawnSignature
      strokes={signature.strokes}
      size={size}
      magnification={magnification}
    />
  ) : (
    <FittedText
      text={signature.text}
      setting={grown(TYPED_SIGNATURE, growth)}
      fontFamily={HANDWRITING_FONTS[signature.font]}
      size={size}
      magnification={magnification}
    />
  );
}
