import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PrivacyScreen } from '@/app/settings/PrivacyScreen';
import { renderInErrorBoundary } from '@/components/ScreenErrorBoundary';
import { useTheme } from '@/components/useTheme';
import { createNavigationTheme } from '@/config/themeAdapters';
import { useAuthStore } from '@/contexts/AuthContext';
import { useObservable } from '@/contexts/useObservable';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { MfaEnrolmentScreen } from './MfaEnrolmentScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import type { SignInParamList } from './SignInParamList';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<SignInParamList>();

// A gcTime of 0 removes a finished mutation, whose variables include the password.
const queryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
});

export function SignInFlow({ onStartDemo }: { onStartDemo: () => void }): ReactElement {
  const theme = useTheme();
  const authState = useObservable(useAuthStore());
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={createNavigationTheme(theme)}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={renderInErrorBoundary}
        >
          {authState.status === 'codeRequired' ? (
            <>
              {!authState.user.mfaEnrolled && (
                <Stack.Screen name="MfaEnrolment">
                  {() => <MfaEnrolmentScreen email={authState.user.email} />}
                </Stack.Screen>
              )}
              <Stack.Screen name="SignInCode">
                {() => <SignInCodeScreen email={authState.user.email} />}
              </Stack.Screen>
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn">
                {() => <SignInScreen onStartDemo={onStartDemo} />}
              </Stack.Screen>
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
