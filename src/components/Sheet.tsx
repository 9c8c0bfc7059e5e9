import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet over the whole app. Its content is drawn through a portal, a
 * moment after its owner, so a form must keep its state inside the sheet or
 * the caret jumps. That state starts afresh each time the sheet opens.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { visible } = props;
  const id = useId();
  const isFocused = useIsFocused();
  const [isOnScreen, setOnScreen] = useState(false);

  const [wasVisible, setWasVisible] = useState(visible);
  const [timesOpened, setTimesOpened] = useState(0);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) {
      setTimesOpened(timesOpened + 1);
      setOnScreen(false);
    }
  }

  // While it slides away it keeps showing what it last showed.
  const lastShown = useRef(props);
  useEffect(() => {
    if (visible) {
      lastShown.current = props;
    }
  });

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [visible]);

  if (!visible && !isOnScreen) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel
        // All sheets are siblings in the portal, so the key names this one too.
        key={`${id}-${timesOpened}`}
        {...(visible ? props : lastShown.current)}
        visible={visible}
        isSetAside={!isFocused}
        onScreenChange={setOnScreen}
      />
    </Portal>
  );
}
