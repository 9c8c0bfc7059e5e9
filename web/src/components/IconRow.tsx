import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import './IconRow.css';

interface IconRowProps {
  icon: string;
  title: string;
  children: ReactNode;
}

export function IconRow({ icon, title, children }: IconRowProps): ReactElement {
  return (
    <div className='icon-row'>
      <div className='icon-row-tile'>
        <Icon path={icon} />
      </div>
      <div>
        <p className='icon-row-title'>
          <bdi>{title}</bdi>
        </p>
        <p className='muted'>{children}</p>
      </div>
    </div>
  );
}
