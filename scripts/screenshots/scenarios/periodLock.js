import { createRequestStates, pressButton } from '../scenarioSteps.mjs';

const periodLock = {
  name: 'period-lock',
  as: 'admin',
  path: '/admin/period-lock?from=2027-01-04&to=2027-01-12',
};
const unblocked = { as: 'emptyAdmin', path: '/admin/period-lock' };

export default [
  periodLock,
  { ...unblocked, name: 'period-lock-ready' },
  {
    ...unblocked,
    name: 'period-lock-undecided',
    before: ({ api }) =>
      api.replace('GET /overview', (overview) => ({ ...overview, reviewCount: 3 })),
  },
  {
    ...unblocked,
    name: 'period-lock-confirm',
    run: ({ page }) => pressButton(page, 'Lock through 31 Dec 2026'),
  },
  {
    ...periodLock,
    name: 'period-lock-locked',
    path: '/admin/period-lock?from=2026-11-01&to=2026-11-30',
  },
  {
    ...periodLock,
    name: 'period-lock-reopen',
    run: ({ page }) => pressButton(page, 'Reopen days'),
  },
  ...createRequestStates(periodLock, 'GET /period-lock'),
];
