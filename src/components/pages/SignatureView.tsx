import { HANDWRITING_FONTS } from '@paraph/domain/look/handwriting';
import { TYPED_SIGNATURE } from '@paraph/domain/rules/fieldText';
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
}

/** In the pen's colour, so it belongs on a paper ground in both themes. */
export function SignatureView({
  signature,
  size,
  magnification = 1,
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
      setting={TYPED_SIGNATURE}
      fontFamily={HANDWRITING_FONTS[signature.font]}
      size={size}
      magnification={magnification}
    />
  );
}
