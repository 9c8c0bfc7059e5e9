import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DraftNotice } from '../../../components/drafts/DraftNotice';
import { useSyncLook } from '../../../components/drafts/useSyncLook';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { pagePdfUrl, thumbnailUrl } from '../../../components/pages/pageSource';
import { usePagePrefetch } from '../../../components/pages/usePagePrefetch';
import { Screen } from '../../../components/Screen';
import type { DraftPatch, LocalDraft } from '../../../reducers/drafts/types';
import { type EditorFocus, useEditor } from '../hooks/useEditor';
import { Dock } from './Dock';
import { PropertiesSheet } from './PropertiesSheet';
import { Stage } from './Stage';
import { Thumbnails } from './Thumbnails';

const THREE_COLUMNS_WIDTH = 660;

interface WorkspaceProps {
  draft: LocalDraft;
  fileId: string;
  update: (patch: DraftPatch) => void;
  /** What Review sent the user back to fix. */
  focus: EditorFocus;
  onDone: () => void;
}

export function Workspace({
  draft,
  fileId,
  update,
  focus,
  onDone,
}: WorkspaceProps): ReactNode {
  const { t } = useTranslation(['editor', 'drafts']);
  const { width, height } = useWindowDimensions();
  const sync = useSyncLook(draft.id);
  const editor = useEditor(draft, fileId, update);
  const { basePath, viewer, edits, problems, pointOut } = editor;
  const isSideways = width > height;
  const pageCount = draft.pages.length;
  const hasThumbnails =
    pageCount > 1 && (!isSideways || width >= THREE_COLUMNS_WIDTH);

  const prefetch = { basePath, pageCount, from: viewer.inView.current };
  usePagePrefetch(pagePdfUrl, prefetch);
  usePagePrefetch(thumbnailUrl, prefetch);
  useEffect(() => pointOut(focus), [pointOut, focus]);

  const nextButton = (
    <Button
      compact={isSideways}
      label={t('drafts:next')}
      onPress={() => (problems[0] ? pointOut(problems[0]) : onDone())}
    />
  );

  return (
    <Screen ground='surface'>
      <Header title={t('title')} subtitle={sync.label}>
        <IconButton
          icon='undo'
          label={t('undo')}
          disabled={!edits.canUndo}
          onPress={edits.undo}
        />
        <IconButton
          icon='redo'
          label={t('redo')}
          disabled={!edits.canRedo}
          onPress={edits.redo}
        />
        {isSideways && <View className='px-2.5'>{nextButton}</View>}
      </Header>
      <OfflineBanner note={t('drafts:offline')} />
      {(draft.problem ?? draft.conflictCopyId) !== null && (
        <View className='px-4 py-2'>
          <DraftNotice draft={draft} />
        </View>
      )}
      <View className={clsx('flex-1', isSideways && 'flex-row')}>
        {hasThumbnails && (
          <Thumbnails editor={editor} isSideways={isSideways} />
        )}
        <Stage editor={editor} />
        <Dock editor={editor} isSideways={isSideways}>
          {!isSideways && nextButton}
        </Dock>
      </View>
      <PropertiesSheet editor={editor} />
    </Screen>
  );
}
