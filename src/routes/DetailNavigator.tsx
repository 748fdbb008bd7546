import { CommonActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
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

/** The placeholder is the first route, so that a saved form has somewhere to go back to. */
const SELECTED_ROUTE_INDEX = 1;

const Stack = createNativeStackNavigator<{ Placeholder: undefined }>();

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
      layout={({ children, navigation, state }) => (
        <TwoPaneLayout
          list={
            <DetailSelectionContext
              value={{
                selectedRoute: state.routes[SELECTED_ROUTE_INDEX],
                // A reset lets a form ask before its input is discarded.
                selectRoute: route =>
                  navigation.dispatch(
                    CommonActions.reset({
                      index: SELECTED_ROUTE_INDEX,
                      routes: [{ name: 'Placeholder' }, route],
                    }),
                  ),
              }}
            >
              {list}
            </DetailSelectionContext>
          }
          detail={children}
        />
      )}
      screenLayout={({ children, navigation, route }) => {
        const routeIndex = navigation.getState().routes.findIndex(({ key }) => key === route.key);
        return (
          <DetailPaneContext value={routeIndex <= SELECTED_ROUTE_INDEX}>
            {children}
          </DetailPaneContext>
        );
      }}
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
