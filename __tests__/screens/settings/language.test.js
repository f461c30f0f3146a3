import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from '../../support/actions';
import { setUpWorld } from '../../support/world';

const world = setUpWorld();
let organisation;
let employee;
let phone;

beforeEach(async () => {
  organisation = await world.createOrganisation();
  employee = await organisation.createEmployee({ fullName: 'ismail ırmak' });
  phone = await world.createPhone({ owner: employee });
  phone.locale.setLanguageTags(['de-AT', 'en-GB']);
});

async function selectTurkish() {
  await pressButton(/Sprache/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Türkçe' }));
}

async function changePhoneLanguage(languageTag) {
  await act(async () => {
    phone.appState.setState('background');
    phone.locale.setLanguageTags([languageTag]);
    phone.appState.setState('active');
  });
}

function waitForAccountLanguage(expected) {
  return waitFor(async () => expect((await employee.api.get('/me')).language).toBe(expected));
}

test('the app and the account follow the phone’s language, also when it changes', async () => {
  await world.renderApp({ phone, path: '/settings' });
  expect(await screen.findByText('Datenschutz')).toBeOnTheScreen();
  await waitForAccountLanguage('de');

  await changePhoneLanguage('es-MX');

  expect(await screen.findByText('Privacidad')).toBeOnTheScreen();
  await waitForAccountLanguage('es');
});

test('the choice in Settings overrides the phone’s language, also after a restart', async () => {
  await world.renderApp({ phone, path: '/settings' });
  await selectTurkish();
  expect(await screen.findByText('Gizlilik')).toBeOnTheScreen();

  await world.renderApp({ phone, path: '/settings' });

  expect(await screen.findByText('Gizlilik')).toBeOnTheScreen();
});

test('an export is written in the chosen language', async () => {
  await world.renderApp({ phone, path: '/settings' });
  await selectTurkish();
  await waitForAccountLanguage('tr');

  await pressButton(/Saatlerimi dışa aktar/);
  fireEvent.press(await screen.findByText('CSV'));
  await pressButton('Dışa aktar ve paylaş');

  await waitFor(() => expect(phone.files.sharedFiles).toHaveLength(1));
  expect(Buffer.from(phone.files.sharedFiles[0].bytes).toString()).toContain('Sicil numarası');
});

test('initials use the Turkish dotted and dotless capitals', async () => {
  phone.locale.setLanguageTags(['tr-TR']);

  await world.renderApp({ phone, path: '/settings' });

  expect(await screen.findByText('İI', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('a scheduled reminder', () => {
  const waitForReminderTitle = (title) =>
    waitFor(() => expect([...phone.notifications.scheduled.values()]).toMatchObject([{ title }]));

  beforeEach(async () => {
    await employee.scan(await organisation.createSite(), '2027-01-13T07:00:00Z');
    const { runtime } = await world.renderApp({ phone, path: '/home' });
    await act(async () => runtime.stores.preferences.setState({ reminderHours: 9 }));
    await waitForReminderTitle('Noch bei der Arbeit?');
  });

  test('follows the choice in Settings', async () => {
    await openTab('Optionen');
    await selectTurkish();

    await waitForReminderTitle('Hâlâ işte misiniz?');
  });

  test('follows the phone’s language', async () => {
    await changePhoneLanguage('es-ES');

    await waitForReminderTitle('¿Sigues en el trabajo?');
  });
});
