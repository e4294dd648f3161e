import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DevRoot } from './DevRoot';
import { createBrowserHost } from './hosts/browserHost';
import type { Host } from './hosts/host';
import { startDevEnvironment } from './startDevEnvironment';

async function loadHost(): Promise<Host> {
  if (Platform.OS === 'web') {
    return createBrowserHost();
  } else {
    // The phone's adapters load native modules on import, so the browser must not evaluate them.
    const { createPhoneHost } = await import('./hosts/phoneHost');
    return createPhoneHost();
  }
}

const pendingEnvironment = loadHost().then(startDevEnvironment);

registerRootComponent(() => createElement(DevRoot, { pendingEnvironment }));
