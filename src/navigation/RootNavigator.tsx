import { useTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useGetBusinessQuery } from '../redux/api/business-api';
import { useStoreSelector } from '../redux/hooks';
import { selectAccountStage } from '../redux/selectors';
import { BusinessLoadingScreen } from '../screens/auth/BusinessLoadingScreen';
import { BusinessSetupScreen } from '../screens/auth/BusinessSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { EnrolmentScreen } from '../screens/enrolment/EnrolmentScreen';
import { ExpiryScreen } from '../screens/expiry/ExpiryScreen';
import { MemberDetailScreen } from '../screens/member/MemberDetailScreen';
import { MemberEditScreen } from '../screens/member/MemberEditScreen';
import { NoticeScreen } from '../screens/member/NoticeScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { RegisterScreen } from '../screens/register/RegisterScreen';
import { BusinessDetailsScreen } from '../screens/settings/BusinessDetailsScreen';
import { DeleteBusinessScreen } from '../screens/settings/DeleteBusinessScreen';
import { NoticeEditorScreen } from '../screens/settings/NoticeEditorScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BusinessEffects } from './BusinessEffects';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  const stage = useStoreSelector(selectAccountStage);
  const statusBarStyle = useTheme().dark ? 'light' : 'dark';
  useGetBusinessQuery(undefined, { skip: stage === 'signed_out' });

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
        {stage === 'signed_out' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {stage === 'loading' && (
          <Stack.Screen name="BusinessLoading" component={BusinessLoadingScreen} />
        )}
        {stage === 'setup' && <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />}
        {stage === 'ready' && (
          <>
            <Stack.Screen name="Register" component={RegisterScreen} />
            <Stack.Screen
              name="Enrolment"
              component={EnrolmentScreen}
              // From iOS 26 a back swipe may start anywhere, which would interrupt a signature.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
            <Stack.Screen name="MemberEdit" component={MemberEditScreen} />
            <Stack.Screen name="Notice" component={NoticeScreen} />
            <Stack.Screen name="Expiry" component={ExpiryScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
            <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
            <Stack.Screen name="DeleteBusiness" component={DeleteBusinessScreen} />
          </>
        )}
      </Stack.Navigator>
      {stage === 'ready' && <BusinessEffects />}
    </>
  );
}
