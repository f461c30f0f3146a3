const showMonth = ({ page }) => page.getByRole('tab', { name: 'Month' }).click();
const showPreviousWeek = ({ page }) => page.getByRole('button', { name: 'Previous week' }).click();
const goOffline = ({ phone }) => phone.connectivity.setOnline(false);

const listSharedStates = (name) =>
  [
    { name: `${name}-empty`, as: 'newEmployee' },
    { name: `${name}-loading`, before: ({ api }) => api.hold('GET /records') },
    { name: `${name}-error`, before: ({ api }) => api.fail('GET /records') },
    { name: `${name}-offline`, run: goOffline },
    { name: `${name}-month`, as: 'overtime', run: showMonth },
    { name: `${name}-night`, as: 'nightWorker' },
    { name: `${name}-missing-exit`, as: 'missingExit' },
    { name: `${name}-long-shift`, as: 'longShift' },
  ].map((scenario) => ({ as: 'employee', path: `/${name}`, ...scenario }));

export default [
  { name: 'history', as: 'rejected', path: '/history' },
  { name: 'history-requested', as: 'corrections', path: '/history' },
  { name: 'history-manual', as: 'corrections', path: '/history', run: showPreviousWeek },
  { name: 'history-administrator', as: 'admin', path: '/history' },
  ...listSharedStates('history'),
  { name: 'hours', as: 'overtime', path: '/hours', run: showPreviousWeek },
  ...listSharedStates('hours'),
];
