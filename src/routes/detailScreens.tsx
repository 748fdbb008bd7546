import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BillingScreen } from '../screens/Connector/BillingScreen';
import { ConnectorScreen } from '../screens/Connector/ConnectorScreen';
import { ImportScreen } from '../screens/Connector/ImportScreen';
import { DevicesScreen } from '../screens/Devices/DevicesScreen';
import { InviteMemberScreen } from '../screens/Members/InviteMemberScreen';
import { MemberDetailScreen } from '../screens/Members/MemberDetailScreen';
import { ChangePasswordScreen } from '../screens/Settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { EditPracticeScreen } from '../screens/Settings/EditPracticeScreen';
import { EditProfileScreen } from '../screens/Settings/EditProfileScreen';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Returns the screens of `DetailParamList`, for the root stack and for a detail pane's. */
export function renderDetailScreens(canPlan: boolean): ReactNode {
  return (
    <>
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Billing" component={BillingScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {canPlan && (
        <>
          <Stack.Screen name="EditPractice" component={EditPracticeScreen} />
          <Stack.Screen name="Connector" component={ConnectorScreen} />
          <Stack.Screen name="ConnectorImport" component={ImportScreen} />
          <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
        </>
      )}
    </>
  );
}
