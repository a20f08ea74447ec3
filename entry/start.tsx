import './browser.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { createShopStore } from '@/store';
import { launch } from '@/store/reads';
import type { Services } from '@/store/services';

/** Runs the app on the services that an entry point hands in. */
export function start(services: Services): void {
  void preventAutoHideAsync();
  const store = createShopStore(services);
  void store.dispatch(launch());
  const routes = require.context('../app');

  registerRootComponent(function Benchtag(): ReactNode {
    return (
      <Provider store={store}>
        <ExpoRoot context={routes} />
      </Provider>
    );
  });
}
