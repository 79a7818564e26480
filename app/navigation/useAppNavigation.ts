import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ParamList } from './routes';
import type { TabName } from './tabs';

export type RootParamList = ParamList & { Tabs: NavigatorScreenParams<Pick<ParamList, TabName>> };
export type AppNavigation = NativeStackNavigationProp<RootParamList>;

export interface RouteProps<Name extends keyof ParamList> {
  route: { params: ParamList[Name] };
}

export function useAppNavigation(): AppNavigation {
  return useNavigation();
}
