import { createListeners } from '../../utils/listeners.js';
import { createPermission } from './permission.js';

/** The camera without its view; `addComponents` adds the `Scanner` that listens to it. */
export function createCamera() {
  const scanners = createListeners();
  return {
    ...createPermission(),

    subscribeToCodes: scanners.subscribe,
    feedCode: (text) => scanners.notify(text),
    isScanning: () => scanners.getCount() > 0,
  };
}
