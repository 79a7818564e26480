import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationManager } from '@/app/notifications/NotificationManager';
import { Icon } from '@/components/Icon';
import { renderInErrorBoundary } from '@/components/ScreenErrorBoundary';
import { TabBar } from '@/components/TabBar';
import { useSession } from '@/contexts/SessionContext';
import { listTabRoutes } from './roleRoutes';
import { TABS, type TabName } from './tabs';

const Tab = createBottomTabNavigator();

function renderTabIcon(name: TabName, isFocused: boolean): ReactElement {
  const { icon, focusedIcon } = TABS[name];
  return isFocused ? (
    <Icon name={focusedIcon} color="primary" />
  ) : (
    <Icon name={icon} color="textSecondary" />
  );
}

export function RoleTabs(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <>
      <NotificationManager />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderInErrorBoundary}
        tabBar={(props) => <TabBar {...props} />}
      >
        {listTabRoutes(user.role).map(({ name, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`common.tabs.${TABS[name].labelKey}`),
              tabBarIcon: ({ focused }) => renderTabIcon(name, focused),
            }}
          />
        ))}
      </Tab.Navigator>
    </>
  );
}
