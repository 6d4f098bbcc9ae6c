import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from './src/App';
import { createNativeAdapters } from './src/services/adapters/native/createNativeAdapters';
import { parseApiUrl } from './src/services/api/parseApiUrl';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const adapters = createNativeAdapters();

function Root(): ReactElement {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}

registerRootComponent(Root);
