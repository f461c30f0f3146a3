const getRecordPath =
  (personKey, isMatch) =>
  async ({ demo }) => {
    const params = { from: '2027-01-04', to: '2027-01-13' };
    const { items } = await demo.people[personKey].api.get('/records', { params });
    return `/records/${items.findLast(isMatch).id}`;
  };

const isRejected = (record) => record.serverStatus === 'rejected';
const flagged = { as: 'admin', path: '/admin/flagged' };

export default [
  { ...flagged, name: 'flagged' },
  {
    ...flagged,
    name: 'flagged-long-shift',
    before: ({ api }) =>
      api.replace('GET /reviews', ({ items }) => ({
        items: items.filter(({ record }) => record.isLongShift || record.reason === 'outside_area'),
      })),
  },
  { ...flagged, name: 'flagged-corrections', path: '/admin/flagged?section=corrections' },
  { ...flagged, name: 'flagged-empty', as: 'emptyAdmin' },
  { ...flagged, name: 'flagged-loading', before: ({ api }) => api.hold('GET /reviews') },
  { ...flagged, name: 'flagged-error', before: ({ api }) => api.fail('GET /reviews') },
  { ...flagged, name: 'flagged-offline', run: ({ phone }) => phone.connectivity.setOnline(false) },
  {
    name: 'record',
    as: 'nightWorker',
    path: getRecordPath('nightWorker', (record) => record.type === 'exit'),
  },
  { name: 'record-rejected', as: 'rejected', path: getRecordPath('rejected', isRejected) },
  {
    name: 'record-manual',
    as: 'corrections',
    path: getRecordPath('corrections', (record) => record.isManual),
  },
  {
    name: 'record-voided',
    as: 'admin',
    path: getRecordPath('employee', Boolean),
    before: ({ api }) => api.replace('GET /records/*', (record) => ({ ...record, isVoided: true })),
  },
  {
    name: 'record-loading',
    as: 'admin',
    path: getRecordPath('employee', Boolean),
    before: ({ api }) => api.hold('GET /records/*'),
  },
  { name: 'record-to-review', as: 'admin', path: getRecordPath('rejected', isRejected) },
  { name: 'record-long-name', as: 'admin', path: getRecordPath('longName', Boolean) },
  {
    name: 'record-error',
    as: 'admin',
    path: getRecordPath('rejected', isRejected),
    before: ({ api }) => api.fail('GET /records/*'),
  },
];
