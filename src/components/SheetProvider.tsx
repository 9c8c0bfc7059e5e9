import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const OpenSheetsContext = createContext<Dispatch<SetStateAction<number>>>(
  () => undefined,
);

/** Draws every `Sheet` over its children, and keeps screen readers in it. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openSheets, setOpenSheets] = useState(0);
  return (
    <OpenSheetsContext.Provider value={setOpenSheets}>
      <PortalProvider>
        <View
          aria-hidden={openSheets > 0}
          collapsable={false}
          className='flex-1'>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetsContext.Provider>
  );
}

export function useCoverScreens(isOpen: boolean): void {
  const setOpenSheets = useContext(OpenSheetsContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheets(count => count + 1);
    return () => setOpenSheets(count => count - 1);
  }, [isOpen, setOpenSheets]);
}
