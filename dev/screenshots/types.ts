import type { MemoryServer } from '@/demo/backend/MemoryServer';
import type { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import type { CollectionName } from '@/domain/database/collections';
import type { Write } from '@/domain/database/writes';
import type { Role } from '@/domain/people/types';
import type { AppServices } from '@/services/Services';

import type { AppDriver } from './AppDriver';

/** Friday 8 January 2027, 09:00 in South Africa. */
export const SCENARIO_NOW = new Date('2027-01-08T07:00:00.000Z');

export type NetworkCondition = FakeNetwork['serverState'] | 'offline';

/** The state in which the app starts. It reaches the browser as JSON. */
export interface ScenarioSetup {
  /** Signs in as that role's sample user. Without a role or userId, the app opens on sign-in. */
  role?: Role;
  userId?: string;
  /** When false, the provider has its people, modules and enrolments, and no training records. */
  hasHistory?: boolean;
  hasSeenOnboarding?: boolean;
  emptyCollections?: CollectionName[];
  writes?: Write[];
  network?: NetworkCondition;
  /** Opens this deep link, such as `sessions/ID`, in place of the first tab. */
  path?: string;
}

export interface Scenario extends ScenarioSetup {
  name: string;
  /** Unless run calls app.capture, the final screen is captured under the scenario's name. */
  run?(app: AppDriver): Promise<unknown>;
}

/** The objects behind the running app, which a scenario reaches through page.evaluate. */
export interface ScenarioRuntime {
  setNetwork(condition: NetworkCondition): Promise<void>;
  setFontScale(fontScale: number): void;
  network: FakeNetwork;
  server: MemoryServer;
  services: AppServices;
}

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale?: number;
}

export interface Screenshot {
  area: string;
  name: string;
  variantName: string;
  image: Buffer;
}

declare global {
  var scenarioSetup: ScenarioSetup | undefined;
  var scenarioRuntime: ScenarioRuntime;
}
