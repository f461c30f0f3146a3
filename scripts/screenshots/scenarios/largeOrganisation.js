const PERSON_COUNT = 1000;
const TOTAL_FACTOR = 125;

/** Repeats a page's items up to PERSON_COUNT. `setId(item, id)` returns a copy with that id. */
const repeatItems =
  (setId) =>
  ({ items }) => ({
    items: Array.from({ length: PERSON_COUNT }, (_, index) =>
      setId(items[index % items.length], `person-${index}`),
    ),
  });

const repeatPeople = repeatItems((person, id) => ({ ...person, id }));
const repeatRows = repeatItems((row, id) => ({ ...row, person: { ...row.person, id } }));

const scaleTotals = (totals) =>
  Object.fromEntries(Object.entries(totals).map(([name, value]) => [name, value * TOTAL_FACTOR]));

const scaleOverview = (overview) => ({
  ...overview,
  atWorkCount: PERSON_COUNT,
  activeCount: 1248,
  approvalCount: 214,
  reviewCount: 1036,
  sites: overview.sites.map((site, index) => ({ ...site, atWorkCount: [120, 812, 68][index] })),
});

function replaceResponses({ api }) {
  api.replace('GET /overview', scaleOverview);
  api.replace('GET /people', repeatPeople);
  api.replace('GET /presence', repeatRows);
  api.replace('GET /timesheets', repeatRows);
  api.replace('GET /timesheet-totals', scaleTotals);
}

export default ['overview', 'people', 'presence', 'timesheets'].map((screenName) => ({
  name: `${screenName}-1000`,
  as: 'admin',
  path: `/admin/${screenName}`,
  before: replaceResponses,
}));
