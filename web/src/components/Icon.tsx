import type { ReactElement } from 'react';

interface IconProps {
  /** A path from `@mdi/js`, the set that the app uses. */
  path: string;
  size?: number | string;
}

export function Icon({ path, size = 24 }: IconProps): ReactElement {
  return (
    <svg viewBox='0 0 24 24' width={size} height={size} aria-hidden>
      <path d={path} fill='currentColor' />
    </svg>
  );
}
