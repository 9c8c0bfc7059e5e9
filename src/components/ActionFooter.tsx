import { type ReactNode, useContext, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterContext } from './footerContext';
import { ProgressSegments, type Steps } from './ProgressSegments';
import { Text } from './Text';

interface ActionFooterProps {
  progress?: Steps;
  /** A line over the buttons, such as why they are disabled. */
  note?: string;
  children: ReactNode;
}

/** Holds a screen's main action above the home bar and the keyboard. */
export function ActionFooter({
  progress,
  note,
  children,
}: ActionFooterProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { setHeight } = useContext(FooterContext);

  useEffect(() => () => setHeight(0), [setHeight]);

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className='border-t border-line bg-surface'
        style={{ paddingBottom: bottom }}>
        <View
          className='gap-3 px-5 py-4'
          onLayout={event => setHeight(event.nativeEvent.layout.height)}>
          {progress && <ProgressSegments {...progress} />}
          {!!note && (
            <Text size={12} colour='muted' className='text-center'>
              {note}
            </Text>
          )}
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
