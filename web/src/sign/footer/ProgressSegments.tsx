import type { Progress } from '@paraph/domain/rules/walkthroughSelectors';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

const MAX_SEGMENTS = 20;

export function ProgressSegments({ done, total }: Progress): ReactElement {
  const count = Math.min(total, MAX_SEGMENTS);
  const filled = Math.floor((done * count) / total);

  return (
    <div className='segments' aria-hidden>
      {Array.from({ length: count }, (_, index) => (
        <span key={index} className={clsx(index < filled && 'segment-done')} />
      ))}
    </div>
  );
}
