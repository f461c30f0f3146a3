import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import { clock as systemClock } from '../../adapters/clock';
import { createSocketChannel } from '../../adapters/pushChannel';
import { SITES } from '../demo/staff';
import { createStandIns, createStorage } from '../standIns';
import { createDemoPhones } from './demoPhones';

// Session storage makes each tab a phone of its own, which keeps its data across a reload.
function createTabStorage(name, initialEntries) {
  return createStorage({
    entries: JSON.parse(sessionStorage.getItem(name)) ?? initialEntries,
    onChange: (entries) => sessionStorage.setItem(name, JSON.stringify(entries)),
  });
}

// The setting holds the address for phones. A browser uses the host that served the page.
function getApiUrl() {
  return `http://${location.hostname}:${new URL(process.env.EXPO_PUBLIC_API_URL).port}`;
}

function readBrowserLocale() {
  const format = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  const { timeZone, hour12 } = format.resolvedOptions();
  return { languageTags: [...navigator.languages], timeZone, is24Hour: !hour12 };
}

async function saveFile({ name, bytes }, { mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

async function pickFile({ mimeTypes }) {
  const { assets } = await getDocumentAsync({ type: mimeTypes });
  return assets && { name: assets[0].name, size: assets[0].size, formValue: assets[0].file };
}

/** The stand-ins, joined to what a browser does have: time, storage, files and a WebSocket. */
export function createBrowserPhone(launch) {
  const apiUrl = launch.apiUrl ?? getApiUrl();
  const clock = launch.fixedTime ? { ...systemClock, now: () => launch.fixedTime } : systemClock;
  const phone = createStandIns({
    apiUrl,
    clock,
    storage: createTabStorage('storage', launch.storage),
    secureStorage: createTabStorage('secureStorage', launch.secureStorage),
    locale: readBrowserLocale(),
    createServerChannel: ({ getToken }) =>
      createSocketChannel({ apiUrl, getToken, clock, WebSocket }),
  });
  phone.location.setPosition(SITES.warehouse);

  const demoPhones = createDemoPhones(phone);
  const pickChosenDocument = phone.files.pickDocument;
  return {
    ...phone,
    demoPhones,
    httpAdapter: demoPhones.httpAdapter,
    files: {
      ...phone.files,
      share: saveFile,
      pickDocument: async (options) => (await pickChosenDocument()) ?? pickFile(options),
    },
    sharing: { shareText: setStringAsync, copyText: setStringAsync },
  };
}
