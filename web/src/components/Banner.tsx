import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import './Banner.css';
import { Icon } from './Icon';
import { toneColours } from './tone';

interface BannerProps {
  tone?: 'danger' | 'info';
  /** Without one, nothing shows. */
  message: string | null;
}

export function Banner({
  tone = 'danger',
  message,
}: BannerProps): ReactElement | null {
  if (!message) {
    return null;
  }
  const isError = tone === 'danger';

  return (
    <p
      className='banner'
      style={toneColours(tone)}
      role={isError ? 'alert' : 'status'}>
      <Icon
        path={isError ? mdiAlertCircleOutline : mdiInformationOutline}
        size={18}
      />
      {message}
    </p>
  );
}
