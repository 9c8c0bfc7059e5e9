import { growthOn, sizeInPoints } from '@paraph/domain/rules/fieldGeometry';
import { checkMark, FIELD_TEXT, grown } from '@paraph/domain/rules/fieldText';
import type { Field, FieldValue } from '@paraph/domain/schemas/documents';
import type { ReactNode } from 'react';

import { FONTS } from '../../styles/fonts';
import { FittedText } from './FittedText';
import { InkView } from './InkView';
import type { ShownPage } from './shownPage';
import { SignatureView } from './SignatureView';

interface FieldValueViewProps {
  field: Pick<Field, 'type' | 'w' | 'h'>;
  value: FieldValue;
  page: Pick<ShownPage, 'points' | 'magnification'>;
}

/** A value as it will be sealed. It is exactly as large as its field. */
export function FieldValueView({
  field,
  value,
  page,
}: FieldValueViewProps): ReactNode {
  const size = sizeInPoints(field, page.points);
  const growth = growthOn(page.points);
  const room = { size, magnification: page.magnification };

  if (typeof value !== 'string') {
    return <SignatureView signature={value} growth={growth} {...room} />;
  }
  if (field.type === 'checkbox') {
    return value === 'true' && <InkView ink={checkMark(size)} {...room} />;
  }
  return (
    <FittedText
      text={value}
      setting={grown(FIELD_TEXT, growth)}
      fontFamily={FONTS.medium}
      {...room}
    />
  );
}
