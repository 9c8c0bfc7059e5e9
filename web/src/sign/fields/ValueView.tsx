import {
  checkMark,
  FIELD_TEXT,
  grown,
  TYPED_SIGNATURE,
} from '@paraph/domain/rules/fieldText';
import {
  fitInk,
  type Ink,
  type Size,
  toSvgPath,
} from '@paraph/domain/rules/ink';
import type { FieldValue } from '@paraph/domain/schemas/documents';
import type { FieldType } from '@paraph/domain/schemas/fields';
import { memo, type ReactElement } from 'react';

import { PenPath } from '../../components/PenPath';
import { FittedText } from './FittedText';
import { HANDWRITING_FAMILIES, TEXT_FAMILY } from './fonts';
import './ValueView.css';

/** The size is the field's, in points. */
interface ValueViewProps extends Size {
  type: FieldType;
  value: FieldValue;
  /** How oversized the page is. */
  growth?: number;
}

function InkView({ ink, box }: { ink: Ink; box: Size }): ReactElement {
  return (
    <svg
      className='value-ink'
      viewBox={`0 0 ${box.width} ${box.height}`}
      aria-hidden>
      <PenPath path={toSvgPath(ink.paths)} width={ink.penWidth} />
    </svg>
  );
}

/** A value as the sealed PDF will show it, filling the element around it. */
export const ValueView = memo(function ValueView({
  type,
  value,
  growth,
  ...box
}: ValueViewProps): ReactElement | null {
  if (type === 'checkbox') {
    return value === 'true' ? <InkView ink={checkMark(box)} box={box} /> : null;
  }
  if (typeof value === 'string') {
    return (
      <FittedText
        text={value.trim()}
        family={TEXT_FAMILY}
        style={grown(FIELD_TEXT, growth)}
        box={box}
      />
    );
  }
  if (value.kind === 'drawn') {
    return <InkView ink={fitInk(value.strokes, box)} box={box} />;
  }
  return (
    <FittedText
      text={value.text}
      family={HANDWRITING_FAMILIES[value.font]}
      style={grown(TYPED_SIGNATURE, growth)}
      box={box}
    />
  );
});
