// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export const FIELD_LIMITS = {
  ApprovalDecision: {
    userIds: { required: true },
    decision: { required: true, enum: ['accept', 'reject'] },
  },
  Change: {
    kind: { required: true, enum: ['add', 'change_time', 'change_type', 'void', 'accept'] },
    recordId: {
      required: false,
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$',
    },
    siteId: { required: false, pattern: '^[a-z0-9]{12}$' },
    type: { required: false, enum: ['entry', 'exit'] },
    localTime: { required: false, pattern: '^2[0-9]{3}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}$' },
    occurrence: { required: false, enum: ['first', 'second'] },
  },
  CorrectionDecision: {
    decision: { required: true, enum: ['accept', 'reject'] },
    note: { required: false, maxLength: 500 },
  },
  CorrectionPreviewRequest: { changes: { required: true } },
  CorrectionRequest: {
    id: {
      required: true,
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$',
    },
    changes: { required: true },
    reason: { required: true, minLength: 1, maxLength: 500, pattern: '\\S' },
  },
  DeletionDecision: {
    decision: { required: true, enum: ['accept', 'reject'] },
    note: { required: false, maxLength: 500 },
  },
  DeviceRegistration: {
    publicKey: { required: true, pattern: '^[A-Za-z0-9+/]{87}=$' },
    installationId: {
      required: true,
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$',
    },
    platform: { required: true, enum: ['ios', 'android'] },
  },
  DirectCorrection: {
    id: {
      required: true,
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$',
    },
    changes: { required: true },
    reason: { required: true, minLength: 1, maxLength: 500, pattern: '\\S' },
    replacesId: { required: false },
  },
  DisplayRequest: { name: { required: true, minLength: 1, maxLength: 100, pattern: '\\S' } },
  LanguageRequest: { language: { required: true, enum: ['en', 'es', 'de', 'tr'] } },
  LockRequest: {
    through: { required: true, pattern: '^(19|2[0-9])[0-9]{2}-', format: 'date' },
    note: { required: false, maxLength: 500 },
  },
  LoginRequest: {
    email: { required: true, maxLength: 254, pattern: '^\\s*[^\\s@]+@[^\\s@]+\\.[^\\s@]+\\s*$' },
    password: { required: true, minLength: 1, maxLength: 200 },
    installationId: {
      required: false,
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$',
    },
  },
  OrganisationInput: {
    name: { required: true, minLength: 1, maxLength: 100, pattern: '\\S' },
    settings: { required: true },
  },
  OrganisationSettings: {
    weekStart: {
      required: true,
      enum: ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'],
    },
    maxShiftHours: { required: true, minimum: 1, maximum: 24 },
    weeklyOvertimeMinutes: { required: true, minimum: 60, maximum: 10080 },
    dailyOvertimeMinutes: { required: false, minimum: 60, maximum: 1440 },
    retentionMonths: { required: true, minimum: 1, maximum: 240 },
  },
  PasswordChangeRequest: {
    currentPassword: { required: true, minLength: 1, maxLength: 200 },
    newPassword: { required: true, minLength: 8, maxLength: 72 },
  },
  PasswordResetConfirmation: {
    email: { required: true, maxLength: 254, pattern: '^\\s*[^\\s@]+@[^\\s@]+\\.[^\\s@]+\\s*$' },
    code: { required: true, minLength: 1, maxLength: 32 },
    newPassword: { required: true, minLength: 8, maxLength: 72 },
  },
  PasswordResetRequest: {
    email: { required: true, maxLength: 254, pattern: '^\\s*[^\\s@]+@[^\\s@]+\\.[^\\s@]+\\s*$' },
  },
  PersonUpdate: {
    fullName: { required: false, minLength: 1, maxLength: 100, pattern: '\\S' },
    employeeNo: { required: false, minLength: 1, maxLength: 32, pattern: '\\S' },
    role: { required: false, enum: ['employee', 'admin'] },
    status: { required: false, enum: ['active', 'disabled'] },
    note: { required: false, maxLength: 500 },
  },
  PushTokenRequest: { token: { required: true, minLength: 1, maxLength: 500 } },
  RecordUpload: {
    id: {
      required: true,
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$',
    },
    userId: { required: true, pattern: '^[a-z0-9]{12}$' },
    deviceId: { required: true, pattern: '^[a-z0-9]{12}$' },
    siteId: { required: true, pattern: '^[a-z0-9]{12}$' },
    type: { required: true, enum: ['entry', 'exit'] },
    scannedAt: { required: true, pattern: 'T[0-9]{2}:[0-9]{2}:[0-5]', format: 'date-time' },
    qrWindow: { required: true, minimum: 0, maximum: 9007199254740991, format: 'int64' },
    qrMac: { required: true, pattern: '^[0-9a-f]{16}$' },
    lat: { required: true, minimum: -90, maximum: 90, format: 'double' },
    lng: { required: true, minimum: -180, maximum: 180, format: 'double' },
    accuracyM: { required: true, minimum: 0, maximum: 40000000, format: 'double' },
    mocked: { required: false },
    clockRollback: { required: false },
    signature: { required: true, pattern: '^[A-Za-z0-9+/]{86}==$' },
  },
  RegisterRequest: {
    fullName: { required: true, minLength: 1, maxLength: 100, pattern: '\\S' },
    email: { required: true, maxLength: 254, pattern: '^\\s*[^\\s@]+@[^\\s@]+\\.[^\\s@]+\\s*$' },
    employeeNo: { required: true, minLength: 1, maxLength: 32, pattern: '\\S' },
    password: { required: true, minLength: 8, maxLength: 72 },
    orgCode: { required: true, minLength: 1, maxLength: 32 },
    language: { required: false, enum: ['en', 'es', 'de', 'tr'] },
    device: { required: true },
  },
  ReopenRequest: {
    from: { required: true, pattern: '^(19|2[0-9])[0-9]{2}-', format: 'date' },
    note: { required: true, minLength: 1, maxLength: 500, pattern: '\\S' },
  },
  ReviewRequest: {
    isOverruling: { required: false },
    decision: { required: true, enum: ['accept', 'reject'] },
    note: { required: false, maxLength: 500 },
  },
  SiteInput: {
    name: { required: true, minLength: 1, maxLength: 100, pattern: '\\S' },
    lat: { required: true, minimum: -90, maximum: 90, format: 'double' },
    lng: { required: true, minimum: -180, maximum: 180, format: 'double' },
    radiusM: { required: true, minimum: 50, maximum: 1000 },
    rotationSec: { required: true, minimum: 10, maximum: 60 },
    timeZone: { required: true, minLength: 1, maxLength: 64 },
  },
  TransferRequest: {
    code: { required: true, minLength: 1, maxLength: 32 },
    device: { required: true },
  },
};
