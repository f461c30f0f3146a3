const pressRow = (page, name) => page.getByRole('button', { name }).click();

export default [
  { name: 'settings', as: 'employee', path: '/settings' },
  {
    name: 'settings-long-name',
    as: 'longName',
    path: '/settings',
    before: ({ phone }) => phone.camera.setPermission('blocked'),
  },
  { name: 'settings-administrator', as: 'admin', path: '/settings' },
  {
    name: 'settings-theme',
    as: 'employee',
    path: '/settings',
    run: ({ page }) => pressRow(page, 'Appearance'),
  },
  {
    name: 'settings-language',
    as: 'employee',
    path: '/settings',
    run: ({ page }) => pressRow(page, 'Language'),
  },
  {
    name: 'settings-sign-out-offline',
    as: 'employee',
    path: '/settings',
    run: async ({ page, phone }) => {
      await phone.connectivity.setOnline(false);
      await pressRow(page, 'Sign out');
    },
  },
  { name: 'profile', as: 'longName', path: '/account/profile' },
  {
    name: 'permissions',
    as: 'employee',
    path: '/account/permissions',
    before: ({ phone }) => {
      phone.location.setPrecise(false);
      phone.notifications.setPermission('undetermined');
    },
  },
  {
    name: 'reminder',
    as: 'employee',
    path: '/account/reminder',
    before: ({ phone }) => phone.notifications.setPermission('blocked'),
    run: ({ page }) => page.getByRole('switch').click(),
  },
  { name: 'privacy', as: 'employee', path: '/account/privacy' },
  { name: 'change-password', as: 'employee', path: '/account/password' },
  { name: 'deletion', as: 'employee', path: '/account/deletion' },
  { name: 'deletion-requested', as: 'deletion', path: '/account/deletion' },
];
