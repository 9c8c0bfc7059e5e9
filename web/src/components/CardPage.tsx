import type { ReactElement, ReactNode } from 'react';

import { useFocusIfLost } from '../hooks/useFocusIfLost';
import './CardPage.css';
import { Icon } from './Icon';
import { Mark } from './Mark';
import { type Tone, toneColours } from './tone';

export interface CardPageProps {
  emblem?: { icon: string; tone: Tone };
  title: string;
  lead: ReactNode;
  children?: ReactNode;
}

/** A gold band under a panel: every page that shows no document. */
export function CardPage({
  emblem,
  title,
  lead,
  children,
}: CardPageProps): ReactElement {
  const headingRef = useFocusIfLost<HTMLHeadingElement>();

  return (
    <div className='card-page'>
      <header className='card-page-band'>
        <Mark size={40} />
        Paraph
      </header>
      <main className='card-page-panel'>
        {emblem && (
          <div className='card-page-emblem' style={toneColours(emblem.tone)}>
            <Icon path={emblem.icon} size={32} />
          </div>
        )}
        <div aria-live='polite'>
          <h1 ref={headingRef} tabIndex={-1}>
            {title}
          </h1>
          <p className='card-page-lead'>{lead}</p>
        </div>
        {children}
      </main>
    </div>
  );
}
