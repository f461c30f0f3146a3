import { DEMO_PASSWORD } from '../demo/logins';
import { deriveDevice, installKey } from '../fixtures/device';

/**
 * Each demo account is bound to a phone of its own, so signing in anywhere else leads to Transfer
 * device. While enabled, a sign-in with the demo password makes this tab that person's phone.
 */
export function createDemoPhones(phone) {
  let isEnabled = true;

  async function httpAdapter(config) {
    const credentials = config.url === '/auth/login' && JSON.parse(config.data);
    if (!isEnabled || credentials.password !== DEMO_PASSWORD) return phone.httpAdapter(config);

    const device = deriveDevice(credentials.email.trim().toLowerCase());
    await installKey(phone, device);
    const data = JSON.stringify({ ...credentials, installationId: device.installationId });
    return phone.httpAdapter({ ...config, data });
  }

  return {
    httpAdapter,
    setEnabled(value) {
      isEnabled = value;
    },
  };
}
