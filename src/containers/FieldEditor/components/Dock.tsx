import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SEND_STEPS } from '../../../components/drafts/useSendFlow';
import {
  ProgressSegments,
  type Steps,
} from '../../../components/ProgressSegments';
import type { Editor } from '../hooks/useEditor';
import { TOOLS } from '../tools';
import { PaletteTile } from './PaletteTile';
import { SignerChips } from './SignerChips';

export const EDITOR_STEP: Steps = { step: 3, total: SEND_STEPS };

interface DockProps {
  editor: Editor;
  isSideways: boolean;
  /** Stands beside the signers. */
  children: ReactNode;
}

/** The palette and the signers, where the thumb is. */
export function Dock({ editor, isSideways, children }: DockProps): ReactNode {
  const { bottom } = useSafeAreaInsets();

  return (
    <View
      className={clsx(
        'border-line bg-surface',
        isSideways ? 'w-64 border-l' : 'border-t',
      )}
      style={{ paddingBottom: bottom }}>
      <ScrollView
        horizontal={!isSideways}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={
          isSideways
            ? 'flex-row flex-wrap pl-2'
            : 'grow justify-between px-3 pt-1.5'
        }>
        {TOOLS.map(tool => (
          <PaletteTile
            key={tool}
            editor={editor}
            tool={tool}
            isSideways={isSideways}
          />
        ))}
      </ScrollView>
      <View className='gap-2.5 px-4 pb-3 pt-1.5'>
        {!isSideways && <ProgressSegments {...EDITOR_STEP} />}
        <View className='flex-row items-center gap-2'>
          <SignerChips editor={editor} />
          {children}
        </View>
      </View>
    </View>
  );
}
