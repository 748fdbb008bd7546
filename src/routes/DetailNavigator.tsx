import { CommonActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailPaneContext,
  DetailPlaceholder,
  DetailSelectionContext,
  TwoPaneLayout,
  useIsTwoPane,
} from '../components/common';
import { MembersScreen } from '../screens/Members/MembersScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useMembership } from '../store/hooks';
import { renderDetailScreens } from './detailScreens';
import type { DetailRoute } from './types';

/** The placeholder is the first route, so that a saved form has somewhere to go back to. */
const SELECTED_ROUTE_INDEX = 1;

const Stack = createNativeStackNavigator<{ Placeholder: undefined }>();

type NavigatorProps = ComponentProps<typeof Stack.Navigator>;
type LayoutProps = Parameters<NonNullable<NavigatorProps['layout']>>[0];
type ScreenLayoutProps = Parameters<NonNullable<NavigatorProps['screenLayout']>>[0];

function renderPanes(list: ReactNode, { children, navigation, state }: LayoutProps): ReactElement {
  // A reset lets a form ask before its input is discarded.
  const selectRoute = (route: DetailRoute): void =>
    navigation.dispatch(
      CommonActions.reset({
        index: SELECTED_ROUTE_INDEX,
        routes: [{ name: 'Placeholder' }, route],
      }),
    );
  const selection = { selectedRoute: state.routes[SELECTED_ROUTE_INDEX], selectRoute };
  return (
    <TwoPaneLayout
      list={<DetailSelectionContext value={selection}>{list}</DetailSelectionContext>}
      detail={children}
    />
  );
}

/** A screen that another one of the pane opened keeps its back button. */
function renderPaneScreen({ children, navigation, route }: ScreenLayoutProps): ReactElement {
  const routeIndex = navigation.getState().routes.findIndex(({ key }) => key === route.key);
  return (
    <DetailPaneContext value={routeIndex <= SELECTED_ROUTE_INDEX}>{children}</DetailPaneContext>
  );
}

interface Props {
  list: ReactNode;
  /** Shown in the detail pane while nothing is selected. */
  prompt: string;
}

/** In a wide window, gives `list` a stack of screens beside it. */
function DetailNavigator({ list, prompt }: Props): ReactNode {
  const { canPlan } = useMembership().practitioner;
  if (!useIsTwoPane()) {
    return list;
  }
  return (
    <Stack.Navigator
      screenOptions={{ animation: 'none', gestureEnabled: false, headerShown: false }}
      layout={layoutProps => renderPanes(list, layoutProps)}
      screenLayout={renderPaneScreen}
    >
      <Stack.Screen name="Placeholder">{() => <DetailPlaceholder prompt={prompt} />}</Stack.Screen>
      {renderDetailScreens(canPlan)}
    </Stack.Navigator>
  );
}

export function SettingsPanes(): ReactNode {
  const { t } = useTranslation();
  return <DetailNavigator list={<SettingsScreen />} prompt={t('settings.noSelection')} />;
}

export function MembersPanes(): ReactNode {
  const { t } = useTranslation();
  return <DetailNavigator list={<MembersScreen />} prompt={t('members.noSelection')} />;
}
