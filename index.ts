import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRoot } from '@/app/AppRoot';
import { firebaseSettings } from '@/config/environment';
import { createServices } from '@/services/createServices';
import { applyAppearance } from '@/services/device/applyAppearance';
import { deleteTemporaryFiles } from '@/services/files/deleteTemporaryFiles';
import { connectFirebase } from '@/services/firebase/connectFirebase';
import { secureStorage } from '@/services/storage/secureStorage';

void preventAutoHideAsync();

const services = createServices(connectFirebase(firebaseSettings, secureStorage));
void deleteTemporaryFiles(services.cacheDirectory, services.clock.getNow());

registerRootComponent(() =>
  createElement(AppRoot, {
    services,
    onReady: hideSplashScreen,
    onAppearanceChange: applyAppearance,
  }),
);
