import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import { createAppRuntime } from '@/runtime/createAppRuntime';
import { loadAppFonts } from '@/theme/loadAppFonts';

import appJson from '../app.json';
import { createPreviewServices } from './createPreviewServices';
import { selectPreviewConfig } from './selectPreviewConfig';

const fontLoading = loadAppFonts();
const query = new URLSearchParams(window.location.search);
const config = selectPreviewConfig(query.get('mosque'));
const services = createPreviewServices(query, config);
const runtime = createAppRuntime({
  config,
  services,
  appName: appJson.expo.name,
  appVersion: appJson.expo.version,
});

// Lets a developer inspect the fakes in the browser console.
Object.assign(window, { munara: runtime });

// I18nManager has no effect in a browser. Sheets render outside the root view, so the document
// needs the direction as well.
const directionProps = { dir: services.deviceLocale.getLayoutDirection() };
Object.assign(document.documentElement, directionProps);

function PreviewApp(): ReactNode {
  return (
    <View {...directionProps} style={styles.root}>
      <App runtime={runtime} fontLoading={fontLoading} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

registerRootComponent(PreviewApp);
