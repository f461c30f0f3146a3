const getRequestPath =
  (personKey, status) =>
  async ({ demo }) => {
    const { items } = await demo.people[personKey].api.get('/corrections', { params: { status } });
    return `/corrections/${items[0].id}`;
  };

const NEW_PATH = '/corrections/new?date=2027-01-11';

export default [
  { name: 'correction-missing-exit', as: 'missingExit', path: '/corrections/new?date=2027-01-12' },
  { name: 'correction-long-shift', as: 'longShift', path: NEW_PATH },
  { name: 'correction-empty-day', as: 'employee', path: '/corrections/new?date=2027-01-09' },
  {
    name: 'correction-preview',
    as: 'longShift',
    path: NEW_PATH,
    run: async ({ page }) => {
      await page.getByRole('button', { name: 'Worked these hours' }).click();
      await page.getByText('14 h 30 min', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'correction-repeated-hour',
    as: 'missingExit',
    path: '/corrections/new?date=2027-01-12',
    before: ({ api }) =>
      api.replace(
        'POST /correction-previews',
        { error: { code: 'ambiguous_time', message: 'repeated', field: 'changes.0.localTime' } },
        { status: 422 },
      ),
  },
  {
    name: 'correction-direct-edit',
    as: 'admin',
    path: ({ demo }) => `/corrections/new?date=2027-01-09&userId=${demo.people.longName.id}`,
  },
  {
    name: 'correction-loading',
    as: 'employee',
    path: NEW_PATH,
    before: ({ api }) => api.hold('GET /records'),
  },
  {
    name: 'correction-error',
    as: 'employee',
    path: NEW_PATH,
    before: ({ api }) => api.fail('GET /records'),
  },
  { name: 'requests', as: 'corrections', path: '/corrections' },
  { name: 'requests-empty', as: 'newEmployee', path: '/corrections' },
  {
    name: 'requests-error',
    as: 'corrections',
    path: '/corrections',
    before: ({ api }) => api.fail('GET /corrections'),
  },
  {
    name: 'requests-loading',
    as: 'corrections',
    path: '/corrections',
    before: ({ api }) => api.hold('GET /corrections'),
  },
  {
    name: 'request-error',
    as: 'admin',
    path: getRequestPath('corrections', 'open'),
    before: ({ api }) => api.fail('GET /corrections/*'),
  },
  { name: 'request-open', as: 'corrections', path: getRequestPath('corrections', 'open') },
  { name: 'request-declined', as: 'corrections', path: getRequestPath('corrections', 'declined') },
  { name: 'request-to-decide', as: 'admin', path: getRequestPath('corrections', 'open') },
  { name: 'request-long-text', as: 'admin', path: getRequestPath('longName', 'open') },
];
