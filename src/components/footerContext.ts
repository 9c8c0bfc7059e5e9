import { createContext } from 'react';

interface Footer {
  /** Zero on a screen that has no footer. */
  height: number;
  setHeight: (height: number) => void;
}

/** Lets a screen's body keep its content clear of the screen's footer. */
export const FooterContext = createContext<Footer>({
  height: 0,
  setHeight: () => undefined,
});
