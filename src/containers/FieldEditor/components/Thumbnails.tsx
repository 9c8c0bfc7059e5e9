import type { PageSize } from '@paraph/domain/schemas/files';
import { clsx } from 'clsx';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import type { Editor } from '../hooks/useEditor';
import { Thumbnail, THUMBNAIL_SIZE } from './Thumbnail';

interface ThumbnailsProps {
  editor: Editor;
  /** On a phone held sideways they run down the side. */
  isSideways: boolean;
}

export function Thumbnails({ editor, isSideways }: ThumbnailsProps): ReactNode {
  const { draft, basePath, fieldsByPage, signers, viewer } = editor;
  const { current } = viewer.inView;
  const list = useRef<FlatList<PageSize>>(null);
  const length = isSideways ? THUMBNAIL_SIZE.height : THUMBNAIL_SIZE.width;

  const showCurrent = useCallback(() => {
    // Not animated, or a far jump would fetch every thumbnail on the way.
    list.current?.scrollToIndex({
      index: current - 1,
      viewPosition: 0.5,
      animated: false,
    });
  }, [current]);
  useEffect(showCurrent, [showCurrent]);

  return (
    <View
      className={clsx(
        'border-line bg-surface',
        isSideways ? 'border-r px-1.5' : 'border-b py-1',
      )}>
      <FlatList
        // A list cannot change its direction once it is mounted.
        key={length}
        ref={list}
        data={draft.pages}
        horizontal={!isSideways}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName={isSideways ? 'pb-3' : 'px-3'}
        onLayout={showCurrent}
        initialNumToRender={8}
        windowSize={2}
        getItemLayout={(_, index) => ({
          index,
          length,
          offset: index * length,
        })}
        renderItem={({ item, index }) => {
          const page = index + 1;
          const ownerIds = new Set(
            fieldsByPage.get(page)?.map(({ recipientId }) => recipientId),
          );
          return (
            <Thumbnail
              basePath={basePath}
              page={page}
              points={item}
              owners={signers.filter(({ id }) => ownerIds.has(id))}
              isCurrent={page === current}
              onPress={() => viewer.showPage(page)}
            />
          );
        }}
      />
    </View>
  );
}
