import { createContext, useContext, useEffect } from 'react';

export const SheetGuardContext = createContext<(hasEdits: boolean) => void>(
  () => undefined,
);

/** While it has edits, the sheet around a form asks before it closes. */
export function useSheetGuard(hasEdits: boolean): void {
  const setHasEdits = useContext(SheetGuardContext);
  useEffect(() => {
    setHasEdits(hasEdits);
    return () => setHasEdits(false);
  }, [hasEdits, setHasEdits]);
}
