import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CreatePracticeScreen } from '../screens/Auth/CreatePracticeScreen';
import { EnterCodeScreen } from '../screens/Auth/EnterCodeScreen';
import { JoinScreen } from '../screens/Auth/JoinScreen';
import { RequestCodeScreen } from '../screens/Auth/RequestCodeScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { useSession } from '../store/hooks';
import type { AuthStackParamList } from './authTypes';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactNode {
  const { identity } = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {identity ? (
        <>
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="CreatePractice" component={CreatePracticeScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
