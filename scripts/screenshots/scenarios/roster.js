import { pressButton } from '../scenarioSteps.mjs';

const roster = { name: 'roster', as: 'admin', path: '/admin/roster' };
const STAFF_LINES = [
  'Name;E-mail;Employee number',
  'Maria Silva;maria.silva@example.com;7001',
  'Işıl Yıldırım;isil.yildirim@example.com;7002',
  'Tom Becker;tom.becker at example.com;7003',
  ';jo.nowak@example.com;7004',
  'Maximiliane Alexandra von Hohenberg-Schwarzenstein;m.von.hohenberg-schwarzenstein@example.com;7005',
];

async function chooseFile({ page, phone }, lines = STAFF_LINES) {
  await phone.files.setPickedDocument({ name: 'Staff January.csv', content: lines.join('\n') });
  await pressButton(page, 'Choose file');
}

export default [
  roster,
  { ...roster, name: 'roster-preview', run: chooseFile },
  {
    ...roster,
    name: 'roster-file-problem',
    run: (context) => chooseFile(context, ['Name;Employee number', 'Maria Silva;7001']),
  },
  {
    ...roster,
    name: 'roster-imported',
    before: ({ api }) =>
      api.replace('POST /roster/import', { addedCount: 3, updatedCount: 0, invalidCount: 2 }),
    run: async (context) => {
      await chooseFile(context);
      await pressButton(context.page, 'Import');
    },
  },
  {
    ...roster,
    name: 'roster-loading',
    before: ({ api }) => api.hold('POST /roster/preview'),
    run: chooseFile,
  },
  {
    ...roster,
    name: 'roster-error',
    before: ({ api }) => api.fail('POST /roster/preview'),
    run: chooseFile,
  },
];
