import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;
let ada;

beforeEach(async () => {
  organisation = await world.createOrganisation();
  ada = await organisation.createEmployee({ fullName: 'Ada Lovelace', platform: 'android' });
});

const renderPerson = ({ id } = ada) =>
  world.renderApp({ as: organisation.admin, path: `/admin/person/${id}` });
const getPerson = async () => (await organisation.admin.api.get(`/people/${ada.id}`)).person;
const findCode = async () => (await screen.findByText(/^[A-Z0-9]{8}$/)).props.children;

/** The row and the button of its sheet have the same label. */
async function applyChange(label, note = '') {
  await pressButton(label);
  await fillFields({ 'Note (optional)': note });
  await pressButton(label);
}

test("lists the person's phone", async () => {
  await renderPerson();

  expect(await screen.findByText('Android phone')).toBeOnTheScreen();
  expect(screen.getByText('Current')).toBeOnTheScreen();
});

test('issues a transfer code to share', async () => {
  const { phone } = await renderPerson();
  await pressButton('Issue transfer code');
  const code = await findCode();
  await pressButton('Share');

  expect(phone.sharing.sharedTexts).toEqual([expect.stringContaining(`transfer code is ${code}`)]);
});

test('issues a reset code that sets a new password', async () => {
  await renderPerson();
  await pressButton('Issue password reset code');
  const credentials = { email: ada.email, password: 'a new password' };
  await organisation.admin.api.post('/auth/password-reset/confirm', {
    email: ada.email,
    code: await findCode(),
    newPassword: credentials.password,
  });

  expect((await organisation.admin.api.post('/auth/login', credentials)).me.id).toBe(ada.id);
});

test('edits the name and keeps the zeros of the employee number', async () => {
  await renderPerson();
  await pressButton('Edit name and number');
  await fillFields({ 'Full name': 'Ada King', 'Employee number': '0077' });
  await pressButton('Save');

  expect(await screen.findByText('Ada King')).toBeOnTheScreen();
  expect(await getPerson()).toMatchObject({ fullName: 'Ada King', employeeNo: '0077' });
});

test('disables an account with a note for the audit log', async () => {
  await renderPerson();
  await applyChange('Disable account', 'Left in January');

  expect(await screen.findByText('Disabled')).toBeOnTheScreen();
  const { items } = await organisation.admin.api.get('/audit', { params: { userId: ada.id } });
  expect(items[0]).toMatchObject({ after: { status: 'disabled' }, note: 'Left in January' });
});

test.each([
  ['Enable account', { status: 'disabled' }, { status: 'active' }],
  ['Make administrator', { role: 'employee' }, { role: 'admin' }],
  ['Remove administrator role', { role: 'admin' }, { role: 'employee' }],
])('"%s" changes %j to %j', async (label, before, expectedPerson) => {
  await organisation.admin.api.patch(`/people/${ada.id}`, before);
  await renderPerson();
  await applyChange(label);

  await waitFor(async () => expect(await getPerson()).toMatchObject(expectedPerson));
});

test('explains why the last administrator cannot be demoted', async () => {
  await renderPerson(organisation.admin);
  await applyChange('Remove administrator role');

  expect(await screen.findByText(/needs at least one administrator/)).toBeOnTheScreen();
});

test('deletes a disabled account without a request', async () => {
  await organisation.admin.api.patch(`/people/${ada.id}`, { status: 'disabled' });
  await renderPerson();
  await applyChange('Delete account');

  expect(await screen.findByText(/This account was deleted/)).toBeOnTheScreen();
});

describe('a deletion request', () => {
  beforeEach(async () => {
    await ada.api.post('/me/deletion-request');
    await renderPerson();
  });

  test('is completed after a warning of what is erased and kept', async () => {
    await pressButton('Delete');
    await screen.findByText(/hours are kept for 48 months/);
    await pressButton('Delete account');

    expect(await screen.findByText(/This account was deleted/)).toBeOnTheScreen();
    expect(screen.queryByText(ada.email)).toBeNull();
  });

  test('is declined', async () => {
    await pressButton('Decline');
    await pressButton('Decline request');

    await screen.findByText('Request declined');
    expect(await getPerson()).not.toHaveProperty('deletionRequestedAt');
  });
});
