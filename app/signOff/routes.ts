import type { RouteTable } from '@/app/navigation/RouteTable';

export type SignOffParamList = {
  SignOff: undefined;
  Apprentices: undefined;
  SignOffHistory: undefined;
};

export const signOffRoutes: Partial<RouteTable<SignOffParamList>> = {};
