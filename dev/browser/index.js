import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { Root } from '../../contexts/Root';
import { addComponents } from '../standIns/components';
import { createBrowserPhone } from './createBrowserPhone';
import { StandInPanel } from './StandInPanel';

// Browser automation sets `shiftmarkLaunch` before the page loads, and then uses `shiftmark`.
const launch = globalThis.shiftmarkLaunch ?? {};
const phone = createBrowserPhone(launch);
const callStandIn = ({ adapter, method, args }) => phone[adapter][method](...args);
launch.calls?.forEach(callStandIn);
globalThis.shiftmark = { phone, callStandIn };

// A browser has no font size setting for layouts to respond to.
Dimensions.get('window').fontScale = launch.fontScale ?? 1;

const adapters = addComponents(phone);
const routes = require.context('../../app', true, /\.js$/);

function exposeRuntime(runtime) {
  globalThis.shiftmark.runtime = runtime;
}

registerRootComponent(function App() {
  return (
    <Root adapters={adapters} routes={routes} onRuntime={exposeRuntime}>
      {!launch.hidesPanel && <StandInPanel phone={phone} />}
    </Root>
  );
});
