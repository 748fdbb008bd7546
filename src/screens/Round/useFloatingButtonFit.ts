import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useLayoutSize } from '../../components/useLayoutSize';
import { sizes } from '../../styles/tokens';

/** In a shorter window most cards reach the button, which would move at nearly every visit. */
const MIN_WINDOW_HEIGHT = 800;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface FloatingButtonFit {
  /** False where a floating button would cover Start or Complete in the unscrolled list. */
  isFitting: boolean;
  onListLayout: LayoutHandler;
  /** The header ends with the cards of started visits. */
  onHeaderLayout: LayoutHandler;
  onFirstRowLayout: LayoutHandler;
}

/** `cardPosition` is where the current visit's card is, and null on a day without one. */
export function useFloatingButtonFit(
  cardPosition: 'header' | 'firstRow' | null,
): FloatingButtonFit {
  const windowHeight = useWindowDimensions().height;
  const [{ height: listHeight }, onListLayout] = useLayoutSize();
  const [{ height: headerHeight }, onHeaderLayout] = useLayoutSize();
  const [{ height: firstRowHeight }, onFirstRowLayout] = useLayoutSize();
  const cardBottom = headerHeight + (cardPosition === 'firstRow' ? firstRowHeight : 0);
  const isCardCovered =
    cardPosition !== null && listHeight > 0 && cardBottom > listHeight - sizes.floatingButton;
  return {
    isFitting: windowHeight >= MIN_WINDOW_HEIGHT && !isCardCovered,
    onListLayout,
    onHeaderLayout,
    onFirstRowLayout,
  };
}
