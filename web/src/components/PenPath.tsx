import type { ReactElement } from 'react';

interface PenPathProps {
  path: string;
  width: number;
}

export function PenPath({ path, width }: PenPathProps): ReactElement {
  return (
    <path
      d={path}
      fill='none'
      stroke='currentColor'
      strokeWidth={width}
      strokeLinecap='round'
      strokeLinejoin='round'
    />
  );
}
