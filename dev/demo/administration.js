// What administrators and staff did besides scanning: corrections, the lock, displays, the roster.
import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';

import { HOUR_MS } from '../../utils/duration.js';
import { formatLocal, getHistoryStart } from './shifts.js';

const formatLocalTime = (time) => formatLocal(time, "yyyy-MM-dd'T'HH:mm");

export async function loadCorrections({ server, people, sites, shiftsByKey }) {
  const [, unanswered, , declined, approved] = shiftsByKey.corrections;

  async function requestCorrection({ person = people.corrections, shift, change, reason, answer }) {
    const requestedAt = shift.entryAt + 24 * HOUR_MS;
    const { id } = await server.runAtTime(requestedAt, () =>
      person.api.post('/corrections', { id: randomUUID(), changes: [change], reason }),
    );
    if (!answer) return;
    await server.runAtTime(requestedAt + HOUR_MS, () =>
      people.admin.api.post(`/corrections/${id}/decision`, answer),
    );
  }

  const addExit = (shift) => ({
    kind: 'add',
    type: 'exit',
    siteId: sites.warehouse.id,
    localTime: formatLocalTime(shift.entryAt + 8 * HOUR_MS),
  });
  const moveEntry = (shift, hourCount) => ({
    kind: 'change_time',
    recordId: shift.entryRecord.id,
    localTime: formatLocalTime(shift.entryAt - hourCount * HOUR_MS),
  });

  await requestCorrection({
    shift: approved,
    change: addExit(approved),
    reason: 'My battery was empty when I left.',
    answer: { decision: 'accept', note: 'Confirmed with the shift lead.' },
  });
  await requestCorrection({
    shift: declined,
    change: moveEntry(declined, 1),
    reason: 'I think I was there an hour earlier.',
    answer: { decision: 'reject', note: 'The gate was still closed at that time.' },
  });
  await requestCorrection({
    shift: unanswered,
    change: addExit(unanswered),
    reason: 'I forgot to scan on my way out.',
  });
  await requestCorrection({
    person: people.longName,
    shift: shiftsByKey.longName[1],
    change: moveEntry(shiftsByKey.longName[1], 0.5),
    reason:
      'I met the delivery at the side door first and helped to carry everything upstairs, so I only passed the screen in the lobby half an hour after I had started.',
  });
}

/** Locks the first week of the history, a few days after it ended. */
export function lockFirstWeek({ server, people, now }) {
  const lastDay = addDays(getHistoryStart(now), 6);
  return server.runAtTime(addDays(lastDay, 3).getTime() + 10 * HOUR_MS, () =>
    people.admin.api.post('/period-lock', {
      through: formatLocal(lastDay, 'yyyy-MM-dd'),
      note: 'Sent to payroll.',
    }),
  );
}

export async function startDisplays({ server, organisation, sites, now }) {
  const displays = [
    { site: sites.warehouse, name: 'Main gate', silenceMs: 0 },
    { site: sites.warehouse, name: 'Loading bay', silenceMs: 0 },
    { site: sites.office, name: 'Lobby tablet', silenceMs: 0 },
    { site: sites.clinic, name: 'Staff entrance', silenceMs: 3 * HOUR_MS },
  ];
  for (const { site, name, silenceMs } of displays) {
    const startedAt = getHistoryStart(now).getTime() - 12 * HOUR_MS;
    const display = await server.runAtTime(startedAt, () => organisation.startDisplay(site, name));
    await server.runAtTime(now - silenceMs, () => display.api.get('/display/codes'));
  }
}

export function importRoster(admin, profiles) {
  const rows = profiles.map(({ fullName, email, employeeNo }) => [fullName, email, employeeNo]);
  const text = [['Name', 'E-mail', 'Employee number'], ...rows].join('\n');
  const form = new FormData();
  form.append('file', new File([text], 'roster.csv'));
  return admin.api.post('/roster/import', form);
}
