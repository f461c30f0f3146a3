import { createRequestStates } from '../scenarioSteps.mjs';

const audit = { name: 'audit', as: 'admin', path: '/audit' };

export default [
  audit,
  {
    ...audit,
    name: 'audit-person',
    path: ({ demo }) => `/audit?userId=${demo.people.corrections.id}`,
  },
  { ...audit, name: 'audit-own', as: 'corrections' },
  { ...audit, name: 'audit-empty', as: 'newEmployee' },
  ...createRequestStates(audit, 'GET /audit'),
];
