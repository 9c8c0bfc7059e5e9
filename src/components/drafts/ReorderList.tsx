import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
} from 'react-native-draggable-flatlist';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Without it the list takes every pan, the swipe to go back included. */
const DRAG_ACTIVATION_DISTANCE = 12;

// The library takes styles, not class names.
const styles = StyleSheet.create({ fill: { flex: 1 } });

interface DragHandleProps {
  name: string;
  index: number;
  total: number;
  onGrab: () => void;
  onMove: (from: number, to: number) => void;
}

function DragHandle({
  name,
  index,
  total,
  onGrab,
  onMove,
}: DragHandleProps): ReactNode {
  const { t } = useTranslation('drafts');
  const moves = [
    { name: 'moveUp', label: t('reorder.up'), to: index - 1 },
    { name: 'moveDown', label: t('reorder.down'), to: index + 1 },
  ].filter(({ to }) => to >= 0 && to < total);

  return (
    <Touchable
      aria-label={t('reorder.handle', { name })}
      aria-valuetext={t('reorder.position', { position: index + 1, total })}
      accessibilityActions={moves.map(({ to, ...action }) => action)}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const chosen = moves.find(move => move.name === actionName);
        if (chosen) {
          onMove(index, chosen.to);
        }
      }}
      onPressIn={onGrab}
      className='items-center justify-center'>
      <Icon name='drag-horizontal-variant' colour='muted' />
    </Touchable>
  );
}

interface ReorderListProps<Item> {
  items: Item[];
  /** `handle` is null while there is nothing to reorder. */
  renderCard: (item: Item, handle: ReactNode) => ReactNode;
  onMove: (from: number, to: number) => void;
  header: ReactNode;
  footer: ReactNode;
}

/** A screen's body of cards, ordered by dragging or by a screen reader. */
export function ReorderList<Item extends { id: string; name: string }>({
  items,
  renderCard,
  onMove,
  header,
  footer,
}: ReorderListProps<Item>): ReactNode {
  return (
    <DraggableFlatList
      testID='reorder-list'
      data={items}
      keyExtractor={item => item.id}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      containerStyle={styles.fill}
      onDragEnd={({ from, to }) => {
        if (from !== to) {
          onMove(from, to);
        }
      }}
      ListHeaderComponent={
        <View className={clsx('gap-3 px-4 pt-4', !!header && 'pb-3')}>
          {header}
        </View>
      }
      ListFooterComponent={<View className='gap-3 px-4 pb-4'>{footer}</View>}
      renderItem={({ item, drag }) => (
        <ScaleDecorator activeScale={1.03}>
          <View className='px-4 pb-3'>
            {renderCard(
              item,
              items.length > 1 ? (
                <DragHandle
                  name={item.name}
                  index={items.indexOf(item)}
                  total={items.length}
                  onGrab={drag}
                  onMove={onMove}
                />
              ) : null,
            )}
          </View>
        </ScaleDecorator>
      )}
    />
  );
}
