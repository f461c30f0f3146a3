import approvals from './approvals.json';
import audit from './audit.json';
import auth from './auth.json';
import common from './common.json';
import corrections from './corrections.json';
import display from './display.json';
import errors from './errors.json';
import exportTexts from './export.json';
import flagged from './flagged.json';
import history from './history.json';
import home from './home.json';
import hours from './hours.json';
import notifications from './notifications.json';
import organisation from './organisation.json';
import overview from './overview.json';
import people from './people.json';
import records from './records.json';
import roster from './roster.json';
import scan from './scan.json';
import settings from './settings.json';
import sites from './sites.json';
import timesheets from './timesheets.json';

export const de = {
  approvals,
  audit,
  auth,
  common,
  corrections,
  display,
  errors,
  export: exportTexts,
  flagged,
  history,
  home,
  hours,
  notifications,
  organisation,
  overview,
  people,
  records,
  roster,
  scan,
  settings,
  sites,
  timesheets,
};
