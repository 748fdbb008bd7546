import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';

/** A shorter pan scrolls the list. Without it, the drag gesture would capture every touch. */
const DRAG_ACTIVATION_DISTANCE = 12;

interface Props<Item> {
  items: Item[];
  renderItem(item: Item, startDrag: () => void): ReactNode;
  /** Saves the move, and resolves to whether it did. Otherwise the item returns. */
  onMove(fromIndex: number, toIndex: number): Promise<boolean>;
  header: ReactElement;
  contentContainerStyle: StyleProp<ViewStyle>;
}

export function ReorderableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
  header,
  contentContainerStyle,
}: Props<Item>): ReactNode {
  // The dropped order stays on screen until the saved one replaces `items`.
  const [drop, setDrop] = useState<{ previousItems: Item[]; items: Item[] } | null>(null);

  async function handleDragEnd({ from, to, data }: DragEndParams<Item>): Promise<void> {
    if (from === to) {
      return;
    }
    setDrop({ previousItems: items, items: data });
    if (!(await onMove(from, to))) {
      setDrop(null);
    }
  }

  const renderCell = useCallback(
    ({ item, drag }: RenderItemParams<Item>) => (
      <ScaleDecorator activeScale={1.03}>{renderItem(item, drag)}</ScaleDecorator>
    ),
    [renderItem],
  );

  return (
    <DraggableFlatList
      data={drop?.previousItems === items ? drop.items : items}
      keyExtractor={item => item.id}
      renderItem={renderCell}
      onDragEnd={handleDragEnd}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      ListHeaderComponent={header}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={contentContainerStyle}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
