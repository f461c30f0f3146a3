import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillFields, openTab, pressButton, scanCode, signIn } from '../support/actions';
import { setUpWorld } from '../support/world';
import { openWorkplace } from './workplace';

const world = setUpWorld();

async function queueRecord({ phone, site }) {
  act(() => phone.connectivity.setOnline(false));
  await scanCode(phone, site.getCode());
  await screen.findByText('Saved offline');
  await pressButton('Done');
}

test('check 1: a new account reaches Home only after approval', async () => {
  const organisation = await world.createOrganisation();
  const account = { email: `grace@${organisation.id}.example.com`, password: 'a long password' };
  const { phone } = await world.renderApp();
  await pressButton('Register');
  await fillFields({
    'Full name': 'Grace Hopper',
    'Work e-mail': account.email,
    'Employee number': '0042',
    Password: account.password,
    'Organisation code': organisation.code,
  });
  await pressButton('Create account');
  await pressButton('Sign out');

  await signIn(account);
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  act(() => router.navigate('/scan'));
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(phone.camera.isScanning()).toBe(false);

  const { items } = await organisation.admin.api.get('/approvals');
  await organisation.approve(items[0].person);
  await pressButton('Check again');
  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});

test('check 10: a transfer moves the account and revokes the old phone', async () => {
  const workplace = await openWorkplace(world);
  const { organisation, employee, phone: oldPhone } = workplace;
  await queueRecord(workplace);

  await world.renderApp({ as: organisation.admin, path: `/admin/person/${employee.id}` });
  await pressButton(/Issue transfer code/);
  const { children: code } = (await screen.findByText(/^[A-Z0-9]{4}[ -]?[A-Z0-9]{4}$/)).props;

  await world.renderApp();
  await signIn(employee);
  await fillFields({ 'Transfer code': code });
  await pressButton('Move to this phone');
  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();

  oldPhone.connectivity.setOnline(true);
  await world.renderApp({ phone: oldPhone });
  expect(await screen.findByText('This phone was replaced')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await workplace.listServerRecords()).toMatchObject([
      { serverStatus: 'rejected', reason: 'device_revoked' },
    ]),
  );
});

test('check 11: sign-out is blocked while a record is queued', async () => {
  const workplace = await openWorkplace(world);
  await queueRecord(workplace);

  await openTab('Settings');
  await pressButton('Sign out');

  expect(await screen.findByText('You can’t sign out yet')).toBeOnTheScreen();
  expect(workplace.app.runtime.stores.session.getState().phase).toBe('active');
  expect(await workplace.countSavedRecords()).toBe(1);
});
