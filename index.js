import './adapters/installCrypto';

import { registerRootComponent } from 'expo';

import { createAdapters } from './adapters';
import { Root } from './contexts/Root';

const adapters = createAdapters();
const routes = require.context('./app', true, /\.js$/);

registerRootComponent(function App() {
  return <Root adapters={adapters} routes={routes} />;
});
