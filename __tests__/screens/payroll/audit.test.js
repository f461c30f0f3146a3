import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { expectText, pressText, setUpWorkplace } from './workplace';

const workplace = setUpWorkplace();
const renderAudit = (options) => workplace.renderAsAdmin('/audit', options);

async function acceptFlaggedScan(person, scannedAt, note) {
  const record = await person.scan(workplace.site, scannedAt, { accuracyM: 200 });
  await workplace.admin.api.post(`/records/${record.id}/review`, { decision: 'accept', note });
  return record;
}

test('shows a review with its actor, its note, and the record before and after', async () => {
  await acceptFlaggedScan(workplace.employee, '2027-01-04T08:00:00Z', 'Seen at the gate');
  await renderAudit();

  const card = await screen.findByRole('button', { name: /Record accepted/ });
  [
    'Zoe Quinn',
    'By Alex Morgan · today',
    'BeforeEntry · 4 Jan, 08:00 · Under review',
    'AfterEntry · 4 Jan, 08:00 · Accepted',
    'Seen at the gate',
  ].forEach((text) => expect(card).toHaveTextContent(text, { exact: false }));
});

test('shows only the settings that changed', async () => {
  await workplace.updateSettings({ weekStart: 'sunday', dailyOvertimeMinutes: 480 });
  await renderAudit();

  await expectText('Monday → Sunday');
  expect(screen.getByText('None → 8 h 00 min')).toBeOnTheScreen();
  expect(screen.queryByText('Weekly overtime after')).not.toBeOnTheScreen();
});

test('shows the dates of a lock', async () => {
  await workplace.lockThrough('2026-11-30');
  await workplace.lockThrough('2026-12-31');
  await renderAudit();

  await expectText('30 Nov 2026 → 31 Dec 2026');
});

test('names the operator as the actor of a command', async () => {
  await renderAudit();

  await expectText(/^By the server’s operator/);
});

test('opens the record of an entry', async () => {
  const record = await acceptFlaggedScan(workplace.employee, '2027-01-04T08:00:00Z');
  const app = await renderAudit();
  await pressText('Record accepted');

  expect(app.getPathname()).toBe(`/records/${record.id}`);
});

test('lists only the entries of one record', async () => {
  const { employee } = workplace;
  const record = await acceptFlaggedScan(employee, '2027-01-04T08:00:00Z', 'First');
  await acceptFlaggedScan(employee, '2027-01-06T08:00:00Z', 'Second');
  await workplace.renderAsAdmin(`/audit?userId=${employee.id}&recordId=${record.id}`);

  await expectText('“First”');
  expect(screen.queryByText('“Second”')).not.toBeOnTheScreen();
});

test('shows an employee only the entries about their own time', async () => {
  const colleague = await workplace.organisation.createEmployee();
  await acceptFlaggedScan(colleague, '2027-01-04T08:00:00Z');
  await workplace.approveRequest(await workplace.requestRecord('entry', '2027-01-04T08:00'));
  await renderAudit({ as: workplace.employee });

  await expectText('Correction approved');
  expect(screen.queryByText('Record accepted')).not.toBeOnTheScreen();
  expect(screen.queryByText('Site added')).not.toBeOnTheScreen();
});

test('tells an employee that nothing has been changed', async () => {
  await renderAudit({ as: workplace.employee });

  await expectText('No changes yet');
});

test('shows the record of a declined correction once, as unchanged', async () => {
  const { admin, employee, site } = workplace;
  const record = await employee.scan(site, '2027-01-04T08:00:00Z');
  const request = await employee.api.post('/corrections', {
    id: randomUUID(),
    changes: [{ kind: 'void', recordId: record.id }],
    reason: 'Scanned by mistake',
  });
  await admin.api.post(`/corrections/${request.id}/decision`, { decision: 'reject', note: 'No' });
  await renderAudit();

  await expectText('Unchanged');
  expect(screen.getByText('Entry · 4 Jan, 08:00 · Accepted')).toBeOnTheScreen();
});

test('says when the actor’s account has been purged', async () => {
  const phone = await workplace.world.createPhone({ owner: workplace.admin });
  const { items } = await workplace.admin.api.get('/audit');
  phone.network.replaceResponses('GET /audit', {
    data: { items: [{ ...items[0], actorName: '' }] },
  });
  await renderAudit({ phone });

  await expectText(/^By a former administrator/);
});
