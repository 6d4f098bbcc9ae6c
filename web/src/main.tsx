import './configureZod';
import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './constants/theme.css';

import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import { resolveCssVariables, THEME } from './constants/theme';
import { ROUTES } from './routes';
import { createStore } from './services/store';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html must have an element with id "root"');

createRoot(rootElement).render(
  <StrictMode>
    <Provider store={createStore()}>
      <MantineProvider
        theme={THEME}
        cssVariablesResolver={resolveCssVariables}
        forceColorScheme="light"
      >
        <Notifications position="top-center" />
        <ModalsProvider>
          <RouterProvider router={createBrowserRouter(ROUTES)} />
        </ModalsProvider>
      </MantineProvider>
    </Provider>
  </StrictMode>,
);
