import { MARK } from '@paraph/domain/look/mark';
import type { ReactElement } from 'react';

import { PenPath } from './PenPath';

export function Mark({ size }: { size: number }): ReactElement {
  return (
    <svg
      viewBox={`0 0 ${MARK.size} ${MARK.size}`}
      width={size}
      height={size}
      aria-hidden>
      <PenPath path={MARK.path} width={MARK.strokeWidth} />
    </svg>
  );
}
