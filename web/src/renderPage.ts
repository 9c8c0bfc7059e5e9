import '@fontsource-variable/manrope/wght.css';
import { type ReactElement, startTransition } from 'react';
import { createRoot } from 'react-dom/client';
import 'virtual:palette.css';

import './styles/base.css';

export function renderPage(page: ReactElement): void {
  const root = document.getElementById('root');
  if (!root) {
    throw new Error('The page has no #root element.');
  }
  // A transition yields, so the browser can paint what the HTML already holds.
  startTransition(() => createRoot(root).render(page));
}
