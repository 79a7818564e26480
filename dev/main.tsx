import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app/AppRoot';
import { applyAppearance } from '@/services/device/applyAppearance';

import { createDevelopmentServices } from './createDevelopmentServices';
import { createScenarioServices } from './screenshots/createScenarioServices';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';

const developmentServices = createDevelopmentServices();
const pendingServices = globalThis.scenarioSetup
  ? createScenarioServices(globalThis.scenarioSetup, developmentServices)
  : Promise.resolve(developmentServices);

function DevelopmentRoot(): ReactElement {
  return (
    <AppRoot
      services={use(pendingServices)}
      dateTimePicker={Platform.OS === 'web' ? BrowserDateTimePicker : undefined}
      onAppearanceChange={Platform.OS === 'web' ? undefined : applyAppearance}
    />
  );
}

registerRootComponent(DevelopmentRoot);
