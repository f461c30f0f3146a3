import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { listDates } from '../../../utils/period';
import { setUpWorld } from '../../support/world';

/** Gives each test of the calling file an organisation with one site and one employee. */
export function setUpWorkplace() {
  const world = setUpWorld();
  const workplace = {
    world,
    renderAsAdmin: (path, options) => world.renderApp({ as: workplace.admin, path, ...options }),

    /** Records a shift of the employee on each date of `range`, between two UTC clock times. */
    async workDays(range, entryTime, exitTime) {
      const { employee, site } = workplace;
      for (const date of listDates(range)) {
        await employee.workShift(site, `${date}T${entryTime}:00Z`, `${date}T${exitTime}:00Z`);
      }
    },

    workDay: (date) => workplace.workDays({ from: date, to: date }, '08:00', '16:00'),

    /** The employee asks for a record of `type` at `localTime`. */
    requestRecord: (type, localTime) =>
      workplace.employee.api.post('/corrections', {
        id: randomUUID(),
        changes: [{ kind: 'add', type, siteId: workplace.site.id, localTime }],
        reason: 'I forgot to scan.',
      }),

    approveRequest: ({ id }, note) =>
      workplace.admin.api.post(`/corrections/${id}/decision`, { decision: 'accept', note }),

    async updateSettings(changes) {
      const { api } = workplace.admin;
      const { name, settings } = await api.get('/organisation');
      await api.put('/organisation', { name, settings: { ...settings, ...changes } });
    },

    lockThrough: (through) => workplace.admin.api.post('/period-lock', { through }),
  };

  beforeEach(async () => {
    const organisation = await world.createOrganisation({ createdAt: Date.parse('2026-10-01') });
    Object.assign(workplace, {
      organisation,
      admin: organisation.admin,
      site: await organisation.createSite({ name: 'Depot' }),
      employee: await organisation.createEmployee({ fullName: 'Zoe Quinn', employeeNo: '0042' }),
    });
  });
  return workplace;
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
