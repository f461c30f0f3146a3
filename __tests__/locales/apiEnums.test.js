import { API_SCHEMAS, listKeys } from './catalogue';

/** `*` in `template` stands for the enum value. `excludedValues` are never shown through it. */
const ENUM_KEYS = [
  { schema: 'AuditAction', template: 'audit:action.*' },
  { schema: 'ChangeKind', template: 'corrections:change.*.entry' },
  { schema: 'ChangeKind', template: 'corrections:change.*.exit' },
  { schema: 'CorrectionStatus', template: 'corrections:status.*' },
  { schema: 'DeviceStatus', template: 'people:device.since.*' },
  { schema: 'Decision', template: 'approvals:result.single.*' },
  { schema: 'ErrorCode', template: 'errors:code.*' },
  { schema: 'ExportFormat', template: 'export:format.name.*' },
  { schema: 'ExportReportKind', template: 'export:report.description.*' },
  { schema: 'ExportReportKind', template: 'export:report.name.everyone.*' },
  { schema: 'ExportReportKind', template: 'export:report.name.person.*' },
  { schema: 'FileProblemKind', template: 'roster:fileProblem.*' },
  { schema: 'LockBlockerKind', template: 'timesheets:lock.blocker.*' },
  { schema: 'Occurrence', template: 'corrections:form.occurrence.*' },
  { schema: 'PeopleFilter', template: 'people:filter.*' },
  { schema: 'Platform', template: 'people:device.platform.*' },
  { schema: 'RecordReason', template: 'flagged:evidence.*' },
  { schema: 'RecordReason', template: 'records:reason.*' },
  { schema: 'RecordType', template: 'corrections:form.record.*' },
  { schema: 'RecordType', template: 'corrections:form.time.*' },
  { schema: 'RecordType', template: 'records:type.*' },
  { schema: 'Role', template: 'audit:role.*' },
  { schema: 'Role', template: 'settings:profile.roleName.*' },
  { schema: 'RosterColumn', template: 'roster:column.*' },
  { schema: 'RosterMatch', template: 'approvals:rosterMatch.*', excludedValues: ['no_roster'] },
  { schema: 'RosterOutcome', template: 'roster:outcome.*' },
  { schema: 'RosterRowProblem', template: 'roster:rowProblem.*' },
  { schema: 'ServerStatus', template: 'audit:recordStatus.*' },
  { schema: 'ServerStatus', template: 'history:record.statusName.*' },
  { schema: 'UserStatus', template: 'audit:status.*' },
  { schema: 'UserStatus', template: 'people:badge.*', excludedValues: ['active'] },
];

const keys = listKeys('en');

test.each(ENUM_KEYS)(
  '$template has a text for every $schema',
  ({ schema, template, excludedValues = [] }) => {
    const expectedKeys = API_SCHEMAS[schema].enum
      .filter((value) => !excludedValues.includes(value))
      .map((value) => template.replace('*', value));

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  },
);
