import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { pickDateTime, pressButton } from '../../support/actions';

export async function createWorkplace(world, { timeZone = 'UTC', settings } = {}) {
  const organisation = await world.createOrganisation();
  const { admin } = organisation;
  const site = await organisation.createSite({ name: 'Depot', timeZone });
  const employee = await organisation.createEmployee({ fullName: 'Ada Lovelace' });
  if (settings) {
    const current = await admin.api.get('/organisation');
    await admin.api.put('/organisation', {
      name: current.name,
      settings: { ...current.settings, ...settings },
    });
  }
  return { organisation, admin, site, employee };
}

export async function createSecondAdmin({ organisation, admin }) {
  const person = await organisation.createEmployee({ fullName: 'Grace Hopper' });
  await admin.api.patch(`/people/${person.id}`, { role: 'admin' });
  return person;
}

/** Works from the UTC clock time `start` to `end` on each of `dates`. */
export async function workDays({ employee, site }, dates, start, end) {
  for (const date of dates) {
    await employee.workShift(site, `${date}T${start}:00Z`, `${date}T${end}:00Z`);
  }
}

/** Enters on Monday 11 January at 08:00, forgets the exit, and asks for one at 16:00. */
export async function requestMissingExit({ employee, site }) {
  await employee.scan(site, '2027-01-11T08:00:00Z');
  return employee.api.post('/corrections', {
    id: randomUUID(),
    changes: [{ kind: 'add', type: 'exit', siteId: site.id, localTime: '2027-01-11T16:00' }],
    reason: 'Forgot to scan',
  });
}

/** Asks to add a whole shift on Tuesday 12 January, a day without records. */
export function requestMissingShift({ employee, site }) {
  return employee.api.post('/corrections', {
    id: randomUUID(),
    changes: [
      { kind: 'add', type: 'entry', siteId: site.id, localTime: '2027-01-12T08:00' },
      { kind: 'add', type: 'exit', siteId: site.id, localTime: '2027-01-12T16:00' },
    ],
    reason: 'Phone at home',
  });
}

export async function fetchTotals(person, from, to = from) {
  return (await person.api.get(`/timesheets/${person.id}`, { params: { from, to } })).totals;
}

export async function pressRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function pickValue(label, value) {
  fireEvent.press(await screen.findByLabelText(label));
  await pickDateTime(value);
}

/** Gives the reason and sends the open correction form. */
export async function sendRequest(reason = 'Forgot to scan') {
  await pressButton(reason);
  await pressButton('Send request');
  await screen.findByText('Request sent');
}
