import { pressButton } from '../scenarioSteps.mjs';

const exportForm = { name: 'export', as: 'admin', path: '/export' };
const startExport = ({ page }) => pressButton(page, 'Export and share');

export default [
  exportForm,
  { ...exportForm, name: 'export-own', as: 'employee' },
  { ...exportForm, name: 'export-person', run: ({ page }) => pressButton(page, 'Person') },
  {
    ...exportForm,
    name: 'export-progress',
    before: ({ api }) => api.hold('GET /exports'),
    run: startExport,
  },
  {
    ...exportForm,
    name: 'export-error',
    before: ({ api }) => api.fail('GET /exports'),
    run: startExport,
  },
  {
    ...exportForm,
    name: 'export-offline',
    run: async ({ page, phone }) => {
      await phone.connectivity.setOnline(false);
      await startExport({ page });
    },
  },
];
