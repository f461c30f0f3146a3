export const TIME_ZONE = 'Europe/Berlin';

export const SITES = {
  warehouse: {
    name: 'North Warehouse',
    lat: 52.538912,
    lng: 13.342117,
    radiusM: 200,
    rotationSec: 15,
  },
  office: { name: 'Head Office', lat: 52.520008, lng: 13.404954, radiusM: 100, rotationSec: 30 },
  clinic: {
    name: 'Riverside Clinic',
    lat: 52.497251,
    lng: 13.455301,
    radiusM: 120,
    rotationSec: 20,
  },
};

// Weekdays as in Date.prototype.getDay.
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const WEDNESDAY_TO_SUNDAY = [3, 4, 5, 6, 0];

const office = { site: 'office', weekdays: MONDAY_TO_FRIDAY, start: '08:30', hours: 7.9 };
const partTime = { site: 'office', weekdays: [1, 3, 4], start: '09:00', hours: 4.5 };
const early = { site: 'warehouse', weekdays: MONDAY_TO_FRIDAY, start: '06:00', hours: 7.8 };
const day = { site: 'warehouse', weekdays: MONDAY_TO_FRIDAY, start: '08:00', hours: 8 };
const extended = { ...day, start: '07:00', hours: 9.75 };
const late = { site: 'warehouse', weekdays: WEDNESDAY_TO_SUNDAY, start: '14:00', hours: 7.8 };
const clinicDay = { site: 'clinic', weekdays: WEDNESDAY_TO_SUNDAY, start: '07:30', hours: 7.75 };
const night = { site: 'clinic', weekdays: [1, 2, 5, 6], start: '22:00', hours: 8 };

export const ADMIN = { fullName: 'Maria Keller', employeeNo: '0001', schedule: office };

/** Approved staff, by the key that screenshot scenarios use. */
export const STAFF = {
  employee: { fullName: 'Elif Yılmaz', employeeNo: '0042', schedule: day },
  newEmployee: { fullName: 'Noah Fischer', employeeNo: '0131' },
  secondAdmin: { fullName: 'Samuel Okafor', employeeNo: '0002', schedule: office },
  longName: {
    fullName: 'María de los Ángeles Fernández-Villaverde y Hohenzollern-Sigmaringen',
    email: 'maria.fernandez-villaverde.hohenzollern-sigmaringen@example.com',
    employeeNo: 'TEMP-2026-000187',
    schedule: office,
  },
  nightWorker: { fullName: 'Priya Nair', employeeNo: '0057', schedule: night },
  overtime: { fullName: 'Tomasz Wiśniewski', employeeNo: '0018', schedule: extended },
  missingExit: { fullName: 'Jonas Becker', employeeNo: '0063', schedule: early },
  longShift: { fullName: 'Amara Diallo', employeeNo: '0071', schedule: day },
  flagged: { fullName: 'Çağrı Öztürk', employeeNo: '0088', schedule: day },
  rejected: { fullName: 'Lucía Romero', employeeNo: '0034', schedule: office },
  corrections: { fullName: 'Daniel Weiß', employeeNo: '0049', schedule: day },
  deletion: { fullName: 'Sofia Rossi', employeeNo: '0026', schedule: partTime },
  disabled: { fullName: 'Victor Hall', employeeNo: '0011' },
  chen: { fullName: 'Chen Wei', employeeNo: '0092', schedule: early },
  fatima: { fullName: 'Fatima Al-Sayed', employeeNo: '0095', schedule: clinicDay },
  liam: { fullName: "Liam O'Connor", employeeNo: '0101', schedule: late },
  hana: { fullName: 'Hana Kobayashi', employeeNo: '0104', schedule: office },
  minh: { fullName: 'Nguyễn Văn Minh', employeeNo: '0107', schedule: late },
  ingrid: { fullName: 'Ingrid Sørensen', employeeNo: '0110', schedule: clinicDay },
  kwame: { fullName: 'Kwame Mensah', employeeNo: '0113', schedule: night },
  olena: { fullName: 'Olena Shevchenko', employeeNo: '0116', schedule: clinicDay },
  mateus: { fullName: 'Mateus Almeida', employeeNo: '0119', schedule: early },
  zoe: { fullName: 'Zoë Janssen', employeeNo: '0122', schedule: partTime },
  bo: { fullName: 'Bo Li', employeeNo: '0125', schedule: day },
};

/** Pending registrations. `sharesPhoneWith` is a key of STAFF. */
export const APPLICANTS = {
  pending: { fullName: 'Emma Schneider', employeeNo: '0134' },
  pendingSharedPhone: { fullName: 'Kerem Aydın', employeeNo: '0135', sharesPhoneWith: 'bo' },
  pendingSameNumber: { fullName: 'Paul Wagner', employeeNo: '0063' },
  pendingSecond: { fullName: 'Aisha Rahman', employeeNo: '0137' },
};

/** On the roster, but not registered. */
export const UNREGISTERED = [
  { fullName: 'Gabriel Moreau', employeeNo: '0140' },
  { fullName: 'Leyla Şahin', employeeNo: '0141' },
  { fullName: 'Oskar Lindqvist', employeeNo: '0142' },
];
