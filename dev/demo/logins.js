export const DEMO_PASSWORD = 'shiftmark-demo';

export const DEMO_LOGINS = [
  { key: 'admin', email: 'admin@example.com', description: 'administrator' },
  { key: 'employee', email: 'employee@example.com', description: 'employee with weeks of history' },
  { key: 'newEmployee', email: 'new@example.com', description: 'employee with no records' },
  { key: 'pending', email: 'pending@example.com', description: 'waiting for approval' },
  {
    key: 'emptyAdmin',
    email: 'first-day@example.com',
    description: 'administrator of an empty organisation',
  },
];
