import account from './account.json';
import attendance from './attendance.json';
import audit from './audit.json';
import authoring from './authoring.json';
import common from './common.json';
import credentials from './credentials.json';
import demo from './demo.json';
import documents from './documents.json';
import enrolments from './enrolments.json';
import exportMessages from './exports.json';
import home from './home.json';
import importMessages from './import.json';
import insight from './insight.json';
import learning from './learning.json';
import logbook from './logbook.json';
import media from './media.json';
import notifications from './notifications.json';
import overview from './overview.json';
import people from './people.json';
import portfolio from './portfolio.json';
import programmes from './programmes.json';
import results from './results.json';
import schedule from './schedule.json';
import settings from './settings.json';
import signOff from './signOff.json';
import sync from './sync.json';

export const zuluMessages = {
  account,
  attendance,
  audit,
  authoring,
  common,
  credentials,
  demo,
  documents,
  enrolments,
  exports: exportMessages,
  home,
  import: importMessages,
  insight,
  learning,
  logbook,
  media,
  notifications,
  overview,
  people,
  portfolio,
  programmes,
  results,
  schedule,
  settings,
  signOff,
  sync,
};
