import { waitFor } from '@testing-library/react-native';

import { selectUnsentCount } from '../../stores/queue';

const TODAY = '2027-01-13';

/** An organisation with one site, and an active employee who stands at it with Home open. */
export async function openWorkplace(world) {
  const organisation = await world.createOrganisation();
  const site = await organisation.createSite();
  const employee = await organisation.createEmployee({ fullName: 'Ada Lovelace' });
  const app = await world.renderApp({ as: employee });
  app.phone.location.setPosition(site);
  await waitFor(() => expect(app.runtime.stores.sites.getState().sites).toHaveLength(1));

  async function listServerRecords() {
    const params = { userId: employee.id, from: TODAY, to: TODAY };
    return (await organisation.admin.api.get('/records', { params })).items;
  }

  /** The records that the server has or that wait on the phone. */
  async function countSavedRecords() {
    const unsentCount = selectUnsentCount(app.runtime.stores.queue.getState());
    return unsentCount + (await listServerRecords()).length;
  }

  return {
    organisation,
    site,
    employee,
    app,
    phone: app.phone,
    listServerRecords,
    countSavedRecords,
  };
}
