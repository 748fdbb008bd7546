import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, useContext } from 'react';
import type { DetailRoute } from '../../routes/types';
import { ListRow, type ListRowProps } from './ListRow';

interface DetailSelection {
  selectedRoute: { name: string; params?: { practitionerId?: string } } | undefined;
  selectRoute(route: DetailRoute): void;
}

/** Set around a list that has a detail pane beside it. */
export const DetailSelectionContext = createContext<DetailSelection | null>(null);

/** Returns a function that opens a screen beside the list, or over it in a narrow window. */
export function useOpenDetail(): (route: DetailRoute) => void {
  const navigation = useNavigation();
  const selection = useContext(DetailSelectionContext);
  return (
    selection?.selectRoute ??
    (({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params)))
  );
}

/** A row that opens `route`, and is highlighted while that screen is beside its list. */
export function DetailRow({
  route,
  ...rowProps
}: ListRowProps & { route: DetailRoute }): ReactNode {
  const openDetail = useOpenDetail();
  const selectedRoute = useContext(DetailSelectionContext)?.selectedRoute;
  const isSelected =
    selectedRoute?.name === route.name &&
    selectedRoute.params?.practitionerId === route.params?.practitionerId;
  return <ListRow {...rowProps} isSelected={isSelected} onPress={() => openDetail(route)} />;
}
