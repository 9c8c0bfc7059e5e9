import type { ReactElement } from 'react';

import './Spinner.css';

export function Spinner(): ReactElement {
  return <span className='spinner' aria-hidden />;
}
