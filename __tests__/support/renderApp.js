import { configure, render, waitFor } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { Root } from '../../contexts/Root';
import { addComponents } from '../../dev/standIns/components';

// `findBy` returns as soon as it matches; the timeout only has to outlast a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Real responses arrive between a test's steps, where no `act` can wrap the updates they cause.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Loaded with the test file: during a first render, the transforms would count against its timeouts.
const routes = getMockContext('./app');
routes.keys().forEach((key) => routes(key));

function PathnameProbe({ onChange }) {
  const pathname = usePathname();
  useEffect(() => void onChange(pathname), [onChange, pathname]);
  return null;
}

/**
 * Renders the app's real routes on `phone`, and resolves once the splash screen is gone.
 * `adapters` replace single stand-ins.
 */
export async function renderOnPhone(phone, { path = '/', adapters } = {}) {
  // A request's timeout runs in real time, so on a busy machine it would fail a test at random.
  const httpAdapter = (config) => phone.httpAdapter({ ...config, timeout: 0 });
  const allAdapters = { ...addComponents(phone), httpAdapter, ...adapters };
  let view;
  let pathname;

  const app = {
    phone,
    getPathname: () => pathname,
    /** Ends the app. The phone keeps its storage. */
    close: () => view.unmount(),
    async restart() {
      app.close();
      await launchApp('/');
    },
  };

  async function launchApp(location) {
    const onRuntime = (runtime) => (app.runtime = runtime);
    pathname = undefined;
    view = render(
      <Root adapters={allAdapters} routes={routes} location={location} onRuntime={onRuntime}>
        <PathnameProbe onChange={(value) => (pathname = value)} />
      </Root>,
    );
    await waitFor(() => expect(pathname).toBeDefined());
  }

  await launchApp(path);
  return app;
}
