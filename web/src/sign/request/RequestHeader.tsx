import type { Invitation } from '@paraph/domain/schemas/signing';
import type { ReactElement, ReactNode } from 'react';

import { Mark } from '../../components/Mark';
import './request.css';

interface RequestHeaderProps {
  invitation: Invitation;
  children?: ReactNode;
}

export function RequestHeader({
  invitation: { title, sender },
  children,
}: RequestHeaderProps): ReactElement {
  return (
    <header className='signing-header'>
      <div className='request-mark' role='img' aria-label='Paraph'>
        <Mark size={28} />
      </div>
      <div className='request-title'>
        <h1 className='one-line' dir='auto'>
          {title}
        </h1>
        <p className='one-line'>
          From <bdi>{sender.name}</bdi>
        </p>
      </div>
      {children}
    </header>
  );
}
