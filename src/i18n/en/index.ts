import auth from './auth.json';
import common from './common.json';
import core from './core.json';
import dashboard from './dashboard.json';
import documentDetail from './documentDetail.json';
import documents from './documents.json';
import drafts from './drafts.json';
import editor from './editor.json';
import hosting from './hosting.json';
import integrations from './integrations.json';
import newDocument from './newDocument.json';
import notifications from './notifications.json';
import pages from './pages.json';
import recipients from './recipients.json';
import review from './review.json';
import settings from './settings.json';
import signatures from './signatures.json';
import signing from './signing.json';
import team from './team.json';
import templates from './templates.json';

export const en = {
  auth,
  common,
  core,
  dashboard,
  documentDetail,
  documents,
  drafts,
  editor,
  hosting,
  integrations,
  newDocument,
  notifications,
  pages,
  recipients,
  review,
  settings,
  signatures,
  signing,
  team,
  templates,
};
