import { App } from '@levelmark/mobile/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { createBrowserAdapters } from './fakes/createBrowserAdapters';
import { simulateFontScale } from './fakes/fontScale';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const parameters = new URLSearchParams(location.search);
const apiUrl = parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? location.origin;
const adapters = createBrowserAdapters(apiUrl, parameters);
simulateFontScale(Number(parameters.get('fontScale') ?? 1));

function Preview(): ReactElement {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}

registerRootComponent(Preview);
