import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactNode } from 'react';

import { App } from '@/App';
import { parseMosqueConfig } from '@/lib/config/parseMosqueConfig';
import { createAppRuntime } from '@/runtime/createAppRuntime';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { loadAppFonts } from '@/theme/loadAppFonts';

import appJson from './app.json';
import mosqueJson from './config/mosque.json';
import timetableJson from './config/timetable.json';

void SplashScreen.preventAutoHideAsync();

const fontLoading = loadAppFonts();
const config = parseMosqueConfig(mosqueJson, timetableJson);
const runtime = createAppRuntime({
  config,
  services: createDeviceServices(config),
  appName: appJson.expo.name,
  appVersion: appJson.expo.version,
});

function PhoneApp(): ReactNode {
  return createElement(App, { runtime, fontLoading, onReady: SplashScreen.hide });
}

registerRootComponent(PhoneApp);
