import { HOUR_MS } from '../../utils/duration.js';
import { createOrganisation } from '../fixtures/organisation.js';
import { importRoster, loadCorrections, lockFirstWeek, startDisplays } from './administration.js';
import { loadHistory } from './history.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins.js';
import { getHistoryStart } from './shifts.js';
import { ADMIN, APPLICANTS, SITES, STAFF, TIME_ZONE, UNREGISTERED } from './staff.js';

function addCredentials(profile, key) {
  const mailbox = profile.fullName
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ß', 'ss')
    .replaceAll('ø', 'o')
    .replaceAll(' ', '.')
    .replace(/[^a-z.-]/g, '');
  const email = DEMO_LOGINS.find((login) => login.key === key)?.email ?? `${mailbox}@example.com`;
  return { email, password: DEMO_PASSWORD, ...profile };
}

async function createStaff({ server, organisation, now }) {
  const people = { admin: organisation.admin };
  await server.runAtTime(getHistoryStart(now).getTime() - 60 * HOUR_MS, async () => {
    for (const [key, profile] of Object.entries(STAFF)) {
      const platform = Object.keys(people).length % 2 ? 'ios' : 'android';
      people[key] = await organisation.createEmployee({
        ...addCredentials(profile, key),
        platform,
      });
    }
    await people.admin.api.patch(`/people/${people.secondAdmin.id}`, { role: 'admin' });
  });
  return people;
}

async function registerApplicants({ server, organisation, people, now }) {
  const applicants = Object.entries(APPLICANTS);
  for (const [index, [key, profile]] of applicants.entries()) {
    const sharesPhoneWith = people[profile.sharesPhoneWith];
    people[key] = await server.runAtTime(now - (applicants.length - index) * 7 * HOUR_MS, () =>
      organisation.registerPerson({ ...addCredentials(profile, key), sharesPhoneWith }),
    );
  }
}

async function loadHistories({ people, sites, now }) {
  const shiftsByKey = {};
  for (const [seed, [key, { schedule }]] of Object.entries({ admin: ADMIN, ...STAFF }).entries()) {
    if (!schedule) continue;
    const site = sites[schedule.site];
    shiftsByKey[key] = await loadHistory({ key, person: people[key], site, schedule, now, seed });
  }
  return shiftsByKey;
}

/**
 * Loads the demo organisation, with a history that ends at the test server's current time. It goes
 * through the API, so the data obeys every rule.
 */
export async function loadDemo(server) {
  const now = server.getTime();
  const organisation = await createOrganisation(server, {
    name: 'Havel Medical Supplies',
    admin: addCredentials(ADMIN, 'admin'),
  });
  const sites = {};
  for (const [key, site] of Object.entries(SITES)) {
    sites[key] = await organisation.createSite({ ...site, timeZone: TIME_ZONE });
  }
  const people = await createStaff({ server, organisation, now });
  const context = { server, organisation, people, sites, now };

  await startDisplays(context);
  const shiftsByKey = await loadHistories(context);
  await lockFirstWeek(context);
  await loadCorrections({ ...context, shiftsByKey });
  await registerApplicants(context);

  const rosterPeople = Object.keys(STAFF).map((key) => people[key]);
  await importRoster(people.admin, [
    ...rosterPeople,
    people.pending,
    people.pendingSecond,
    ...UNREGISTERED.map((profile) => addCredentials(profile)),
  ]);
  await people.deletion.api.post('/me/deletion-request');
  await people.admin.api.patch(`/people/${people.disabled.id}`, {
    status: 'disabled',
    note: 'Contract ended.',
  });

  const emptyOrganisation = await createOrganisation(server, {
    name: 'Corner Bakery',
    admin: addCredentials({ fullName: 'Clara Vogel' }, 'emptyAdmin'),
  });
  return { organisation, sites, people: { ...people, emptyAdmin: emptyOrganisation.admin } };
}
