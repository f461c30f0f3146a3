const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

const refuse = (api, route, code, status) =>
  api.replace(route, { error: { code, message: 'refused by the scenario' } }, { status });

/** Changes the signed-in user's profile, which decides the screen that the app opens on. */
function replaceProfile(getFields) {
  return ({ api, demo }) => api.replace('GET /me', (me) => ({ ...me, ...getFields(demo) }));
}

const onAnotherPhone = replaceProfile(() => ({ deviceState: 'other' }));

async function submitSignIn({ page }) {
  await fillField(page, 'Work e-mail', 'maria.garcia@example.com');
  await fillField(page, 'Password', 'not the password');
  await pressButton(page, 'Sign in');
}

export default [
  { name: 'welcome', path: '/welcome' },
  { name: 'register', path: '/register' },
  { name: 'register-invited', path: ({ demo }) => `/register?code=${demo.organisation.code}` },
  {
    name: 'register-invalid',
    path: '/register',
    run: async ({ page }) => {
      await fillField(page, 'Full name', 'María García');
      await fillField(page, 'Work e-mail', 'maria.garcia');
      await fillField(page, 'Password', 'short');
      await pressButton(page, 'Create account');
    },
  },
  {
    name: 'register-discard',
    path: '/welcome',
    run: async ({ page }) => {
      await pressButton(page, 'Register');
      await fillField(page, 'Full name', 'María García');
      await pressButton(page, 'Back');
    },
  },
  { name: 'sign-in', path: '/sign-in' },
  { name: 'sign-in-transfer', path: '/sign-in?intent=transfer' },
  {
    name: 'sign-in-refused',
    path: '/sign-in',
    before: ({ api }) => refuse(api, 'POST /auth/login', 'invalid_credentials', 422),
    run: submitSignIn,
  },
  {
    name: 'sign-in-offline',
    path: '/sign-in',
    before: ({ phone }) => phone.connectivity.setOnline(false),
    run: submitSignIn,
  },
  { name: 'reset-password', path: '/reset-password' },
  {
    name: 'reset-password-code',
    path: '/reset-password?email=maria.garcia@example.com',
    before: ({ api }) => api.replace('POST /auth/password-reset', { isMailEnabled: true }),
    run: ({ page }) => pressButton(page, 'Get a code'),
  },
  {
    name: 'pending',
    as: 'pending',
    before: ({ phone }) => phone.notifications.setPermission('undetermined'),
  },
  { name: 'pending-checked', as: 'pending', run: ({ page }) => pressButton(page, 'Check again') },
  { name: 'blocked-disabled', as: 'disabled' },
  {
    name: 'blocked-rejected',
    as: 'longName',
    before: replaceProfile(() => ({ status: 'rejected' })),
  },
  { name: 'transfer', as: 'employee', before: onAnotherPhone },
  { name: 'transfer-administrator', as: 'admin', before: onAnotherPhone },
  {
    name: 'transfer-locked',
    as: 'employee',
    before: replaceProfile(({ now }) => ({
      deviceState: 'other',
      transferLockedUntil: new Date(now + 872_000).toISOString(),
    })),
  },
  {
    name: 'phone-replaced',
    as: 'employee',
    before: replaceProfile(() => ({ deviceState: 'revoked' })),
  },
  {
    name: 'session-expired',
    as: 'employee',
    before: ({ api }) => refuse(api, 'GET /me', 'unauthenticated', 401),
  },
];
