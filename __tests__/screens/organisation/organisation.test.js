import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { fillFields, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;

beforeEach(async () => {
  organisation = await world.createOrganisation();
});

const getOrganisation = () => organisation.admin.api.get('/organisation');

describe('Organisation settings', () => {
  beforeEach(() => world.renderApp({ as: organisation.admin, path: '/admin/organisation' }));

  async function saveSettings() {
    await pressButton('Save');
    await screen.findByText('Settings saved');
    return (await getOrganisation()).settings;
  }

  test('saves decimal hours as minutes', async () => {
    await fillFields({ 'Weekly overtime after': '37,5', 'Daily overtime after': '8' });

    expect(await saveSettings()).toMatchObject({
      weeklyOvertimeMinutes: 2250,
      dailyOvertimeMinutes: 480,
    });
  });

  test('saves no daily threshold while its field is empty', async () => {
    expect(await saveSettings()).not.toHaveProperty('dailyOvertimeMinutes');
  });

  test('changes the first day of the week', async () => {
    await pressButton('Week starts on');
    fireEvent.press(await screen.findByRole('radio', { name: 'Sunday' }));

    expect((await saveSettings()).weekStart).toBe('sunday');
  });

  test('states the range of a threshold in hours', async () => {
    await fillFields({ 'Daily overtime after': '25' });
    await pressButton('Save');

    expect(await screen.findByText(/Enter 1 to 24 hours/)).toBeOnTheScreen();
  });

  test('replaces the code after confirmation', async () => {
    await pressButton('Replace code');
    await pressButton('Replace');
    await screen.findByText('Code replaced');

    const { code } = await getOrganisation();
    expect(code).not.toBe(organisation.code);
    expect(await screen.findByText(code)).toBeOnTheScreen();
  });

  test('keeps typed values when the organisation is refetched', async () => {
    await fillFields({ 'Organisation name': 'Acme Freight' });
    await pressButton('Replace code');
    await pressButton('Replace');
    await screen.findByText('Code replaced');

    await waitFor(() => expect(screen.queryByText(organisation.code)).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Organisation name')).toHaveDisplayValue('Acme Freight');
  });
});

describe('Invite', () => {
  let phone;
  let expectedLink;

  beforeEach(async () => {
    ({ phone } = await world.renderApp({ as: organisation.admin, path: '/admin/invite' }));
    expectedLink = `shiftmark://register?code=${organisation.code}`;
    await screen.findByText(organisation.code);
  });

  test('draws the link as a QR code', () => {
    expect(screen.UNSAFE_getByType(QrCodeSvg).props.value).toBe(expectedLink);
  });

  test('shares the link', async () => {
    await pressButton('Share');

    expect(phone.sharing.sharedTexts).toEqual([expect.stringContaining(expectedLink)]);
  });

  test('copies the link', async () => {
    await pressButton('Copy link');

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(phone.sharing.copiedTexts).toEqual([expectedLink]);
  });
});
