import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();

async function submitRegistration(fields) {
  await fillFields({
    'Full name': 'Ada Lovelace',
    'Employee number': '0042',
    'Work e-mail': `${randomUUID()}@example.com`,
    Password: 'a long password',
    ...fields,
  });
  await pressButton('Create account');
}

test('an invitation link supplies the organisation code', async () => {
  const organisation = await world.createOrganisation();
  await world.renderApp({ path: `/register?code=${organisation.code}` });

  await submitRegistration();

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  const { items } = await organisation.admin.api.get('/approvals');
  expect(JSON.stringify(items)).toContain('"employeeNo":"0042"');
});

test('invalid fields are marked and nothing is sent', async () => {
  const { phone } = await world.renderApp({ path: '/register' });

  await submitRegistration({ 'Work e-mail': 'ada', Password: 'short' });

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(phone.network.requests).toEqual([]);
});

test('a password of more than 72 bytes is refused at its field', async () => {
  await world.renderApp({ path: '/register?code=ABCDEF' });

  await submitRegistration({ Password: 'ş'.repeat(37) });

  expect(await screen.findByText(/This password is too long/)).toBeOnTheScreen();
});

test('an unknown organisation code is marked and the other values stay', async () => {
  await world.renderApp({ path: '/register' });

  await submitRegistration({ 'Organisation code': 'ZZZZZZ' });

  await screen.findByText(/No organisation has this code/);
  expect(screen.getByLabelText('Organisation code')).toHaveProp(
    'accessibilityHint',
    expect.stringMatching(/No organisation/),
  );
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ada Lovelace');
});

test('an e-mail address in use is marked', async () => {
  const { code, admin } = await world.createOrganisation();
  await world.renderApp({ path: `/register?code=${code}` });

  await submitRegistration({ 'Work e-mail': admin.email });

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

describe('going back with typed values', () => {
  beforeEach(async () => {
    await world.renderApp();
    await pressButton('Register');
    await fillFields({ 'Full name': 'Ada Lovelace' });
    await pressButton('Back');
  });

  test('Keep editing keeps them', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Ada Lovelace');
  });

  test('Discard returns to Welcome', async () => {
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });
});
