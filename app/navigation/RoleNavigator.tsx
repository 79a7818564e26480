import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { renderInErrorBoundary } from '@/components/ScreenErrorBoundary';
import { useTheme } from '@/components/useTheme';
import { createNavigationTheme } from '@/config/themeAdapters';
import { useSession } from '@/contexts/SessionContext';
import { createLinkingOptions, listStackRoutes } from './roleRoutes';
import { RoleTabs } from './RoleTabs';

const Stack = createNativeStackNavigator();

export function RoleNavigator(): ReactElement {
  const theme = useTheme();
  const { role } = useSession().user;
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} linking={createLinkingOptions(role)}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderInErrorBoundary}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {listStackRoutes(role).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
