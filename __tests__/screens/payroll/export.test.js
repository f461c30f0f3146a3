import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { expectText, pressText, setUpWorkplace } from './workplace';

const workplace = setUpWorkplace();
const renderExport = (options) => workplace.renderAsAdmin('/export', options);

beforeEach(async () => {
  await workplace.workDay('2027-01-04');
  await workplace.admin.workShift(workplace.site, '2027-01-04T09:00:00Z', '2027-01-04T10:00:00Z');
});

async function exportFile({ phone }) {
  await pressButton('Export and share');
  await waitFor(() => expect(phone.files.sharedFiles).toHaveLength(1));
  return phone.files.sharedFiles[0];
}

async function exportCsvText(app) {
  await pressText('CSV');
  return Buffer.from((await exportFile(app)).bytes).toString();
}

test('shares a workbook of the period that Timesheets shows', async () => {
  const app = await workplace.renderAsAdmin('/admin/timesheets?from=2026-12-01&to=2026-12-31');
  await pressButton('Export');
  const file = await exportFile(app);

  expect(file.name).toBe('shiftmark-totals-2026-12-01-2026-12-31.xlsx');
  expect(Buffer.from(file.bytes).toString('latin1', 0, 2)).toBe('PK');
});

test('deletes the exported file at sign-out', async () => {
  const app = await renderExport();
  await exportFile(app);

  await act(() => app.runtime.session.signOut());

  expect(app.phone.files.downloads).toEqual([]);
});

test('exports the totals of everyone', async () => {
  const text = await exportCsvText(await renderExport());

  expect(text).toMatch(/Zoe Quinn.*,480,/);
  expect(text).toMatch(/Alex Morgan.*,60,/);
});

test('exports every record of the chosen person', async () => {
  const app = await renderExport();
  await pressButton('Person');
  await pressText('Zoe Quinn');
  await pressText('Every record');
  const text = await exportCsvText(app);

  expect(text.match(/Zoe Quinn/g)).toHaveLength(2);
  expect(text).not.toContain('Alex Morgan');
});

test('finds a person whose account was deleted', async () => {
  const { admin, employee } = workplace;
  await employee.api.post('/me/deletion-request');
  await admin.api.post(`/people/${employee.id}/deletion`, { decision: 'accept' });
  const app = await renderExport();

  await pressButton('Person');
  await pressText('Inactive');
  await pressText('Zoe Quinn');

  expect(await exportCsvText(app)).toMatch(/Zoe Quinn.*,480,/);
});

test('exports only the chosen site', async () => {
  const clinic = await workplace.organisation.createSite({ name: 'Clinic' });
  await workplace.employee.workShift(clinic, '2027-01-05T08:00:00Z', '2027-01-05T11:00:00Z');
  const app = await renderExport();
  await pressButton('Site');
  await pressText('Clinic');

  expect(await exportCsvText(app)).toMatch(/Zoe Quinn.*,180,/);
});

test('gives an employee only their own time', async () => {
  const text = await exportCsvText(await renderExport({ as: workplace.employee }));

  expect(screen.queryByLabelText('Person')).not.toBeOnTheScreen();
  expect(text).toContain('Zoe Quinn');
  expect(text).not.toContain('Alex Morgan');
});

test('shows the progress of the download', async () => {
  const { phone } = await renderExport();
  phone.files.download = ({ onProgress }) =>
    new Promise(() => onProgress({ receivedBytes: 40, totalBytes: 100 }));
  await pressButton('Export and share');

  await expectText('Downloading… 40%');
});

test('shares nothing of a cancelled export', async () => {
  const app = await renderExport();
  const releaseRequests = app.phone.network.holdRequests('GET /exports');
  await pressButton('Export and share');
  await pressButton('Cancel');
  await act(async () => releaseRequests());
  await pressText('CSV');

  expect((await exportFile(app)).mimeType).toBe('text/csv');
});

test('says that the server cannot be reached', async () => {
  const { phone } = await renderExport();
  await act(async () => phone.connectivity.setOnline(false));
  await pressButton('Export and share');

  await expectText(/Shiftmark can’t reach the server/);
});

test('says that the server could not create the file', async () => {
  const { phone } = await renderExport();
  phone.network.replaceResponses('GET /exports', { status: 500, data: {} });
  await pressButton('Export and share');

  await expectText(/The file couldn’t be created/);
  expect(phone.files.sharedFiles).toEqual([]);
});
