import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { sizes, spacing } from '../../styles/tokens';

/** A shorter pan scrolls the list. Without it, the drag gesture would capture every touch. */
const DRAG_ACTIVATION_DISTANCE = 12;

export interface ReorderableListHandle {
  /** Scrolls just enough to show `view` whole, clear of the floating button. */
  revealView(view: View): void;
}

interface Props<Item> {
  ref?: Ref<ReorderableListHandle>;
  items: Item[];
  renderItem(item: Item, startDrag: () => void): ReactNode;
  /** Saves the move, and resolves to whether it did. Otherwise the item returns. */
  onMove(fromIndex: number, toIndex: number): Promise<boolean>;
  header: ReactElement;
  contentContainerStyle: StyleProp<ViewStyle>;
}

export function ReorderableList<Item extends { id: string }>({
  ref,
  items,
  renderItem,
  onMove,
  header,
  contentContainerStyle,
}: Props<Item>): ReactNode {
  // The dropped order stays on screen until the saved one replaces `items`.
  const [drop, setDrop] = useState<{ previousItems: Item[]; items: Item[] } | null>(null);

  const containerRef = useRef<View>(null);
  const listRef = useRef<FlatList<Item>>(null);
  const scrollOffset = useRef(0);

  useImperativeHandle(ref, () => ({
    revealView(view) {
      containerRef.current?.measureInWindow((_listX, listY, _listWidth, listHeight) =>
        view.measureInWindow((_x, y, _width, height) => {
          const distanceToTop = y - listY - spacing.sm;
          const hiddenHeight = y + height + sizes.floatingButtonClearance - (listY + listHeight);
          // The top of a view that is taller than the list stays visible.
          const distance = Math.min(distanceToTop, Math.max(hiddenHeight, 0));
          listRef.current?.scrollToOffset({ offset: scrollOffset.current + distance });
        }),
      );
    },
  }));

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
    <View ref={containerRef} collapsable={false} style={styles.fill}>
      <DraggableFlatList
        ref={listRef}
        onScrollOffsetChange={offset => {
          scrollOffset.current = offset;
        }}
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
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
