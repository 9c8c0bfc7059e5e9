import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColours } from '../styles/theme';
import { DiscardQuestion } from './DiscardQuestion';
import { IconButton } from './IconButton';
import { SheetGuardContext } from './sheetGuard';
import { useCoverScreens } from './SheetProvider';
import { Text } from './Text';

const GAP_UNDER_STATUS_BAR = 16;

// The outline sets a dark sheet off from its backdrop; its sides are off screen.
const styles = StyleSheet.create({
  ground: { borderRadius: 16, borderWidth: 1, marginHorizontal: -1 },
});

export interface SheetProps {
  visible: boolean;
  /** Must make `visible` false. */
  onClose: () => void;
  title: string;
  /** Leaves out the gutters, for rows that bring their own. */
  flush?: boolean;
  children: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  /** A link or a notification has put another screen over the sheet's own. */
  isSetAside: boolean;
  onScreenChange: (isOnScreen: boolean) => void;
}

/** What `Sheet` draws in its portal. */
export function SheetPanel({
  visible,
  onClose,
  title,
  flush = false,
  children,
  isSetAside,
  onScreenChange,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [hasEdits, setHasEdits] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const isInUse = visible && !isSetAside;
  useCoverScreens(isInUse);

  const requestClose = useCallback(() => {
    if (hasEdits) {
      Keyboard.dismiss();
      setAsking(asking => !asking);
    } else {
      onClose();
    }
  }, [hasEdits, onClose]);

  useEffect(() => {
    if (!visible) {
      sheet.current?.forceClose();
    }
  }, [visible]);

  useEffect(() => {
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isInUse) {
        requestClose();
      }
      return isInUse;
    });
    return () => backButton.remove();
  }, [isInUse, requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={hasEdits ? 'none' : 'close'}
      />
    ),
    [hasEdits],
  );

  return (
    <>
      <View
        accessibilityViewIsModal={isInUse}
        aria-hidden={!isInUse}
        onAccessibilityEscape={requestClose}
        pointerEvents={isInUse ? 'auto' : 'none'}
        className={clsx('absolute inset-0', isSetAside && 'opacity-0')}>
        <BottomSheet
          ref={sheet}
          // By default the sheet is one element, and hides its controls on iOS.
          accessible={false}
          accessibilityRole='none'
          accessibilityLabel={null}
          topInset={top + GAP_UNDER_STATUS_BAR}
          enablePanDownToClose={!hasEdits}
          // Only the handle drags, so that a signature pad keeps its strokes.
          enableContentPanningGesture={false}
          keyboardBlurBehavior='restore'
          backdropComponent={renderBackdrop}
          backgroundStyle={[
            styles.ground,
            { backgroundColor: colours.surface, borderColor: colours.line },
          ]}
          handleIndicatorStyle={{ backgroundColor: colours.line, width: 40 }}
          onChange={index => onScreenChange(index >= 0)}
          onClose={() => {
            onScreenChange(false);
            if (visible) {
              onClose();
            }
          }}>
          <BottomSheetScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={{ paddingLeft: left, paddingRight: right }}
            stickyHeaderIndices={[0]}>
            <View>
              <View className='flex-row items-center gap-2 bg-surface pb-2 pl-5 pr-3'>
                <Text
                  role='heading'
                  size={18}
                  weight='bold'
                  numberOfLines={2}
                  className='flex-1'>
                  {isAsking ? t('discard.title') : title}
                </Text>
                <IconButton
                  variant='filled'
                  icon='close'
                  label={t('close')}
                  onPress={requestClose}
                />
              </View>
            </View>
            {isAsking && (
              <View className='px-5 pb-5'>
                <DiscardQuestion
                  onDiscard={onClose}
                  onKeep={() => setAsking(false)}
                />
              </View>
            )}
            <View
              aria-hidden={isAsking}
              className={clsx(
                'pb-5',
                flush ? 'px-1' : 'gap-3 px-5',
                isAsking && 'hidden',
              )}>
              <SheetGuardContext.Provider value={setHasEdits}>
                {children}
              </SheetGuardContext.Provider>
            </View>
            <View style={{ height: bottom }} />
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {/* A double tap on the sheet's button must not press Finish or Send beneath it. */}
      {!visible && (
        <Pressable
          aria-hidden
          onPress={() => onScreenChange(false)}
          className='absolute inset-0'
        />
      )}
    </>
  );
}
