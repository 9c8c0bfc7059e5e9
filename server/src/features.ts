import { startAccountJobs } from './accounts/jobs';
import { accountRoutes } from './accounts/routes';
import { apiKeyRoutes } from './apiKeys/routes';
import { startDocumentJobs } from './documents/jobs';
import { documentRoutes } from './documents/routes';
import { startFileJobs } from './files/jobs';
import { fileRoutes } from './files/routes';
import { pinnedFilterRoutes } from './lists/pinnedFilterRoutes';
import { listRoutes } from './lists/routes';
import { startMailJobs } from './mails/jobs';
import { notificationRoutes } from './notifications/routes';
import { filePageRoutes } from './pages/routes';
import type { App } from './platform/http/App';
import { healthRoutes } from './platform/http/health';
import type { Services } from './platform/services';
import { savedSignatureRoutes } from './savedSignatures/routes';
import { startSealingJobs } from './sealing/jobs';
import { sealingRoutes } from './sealing/routes';
import { startSigningJobs } from './signing/jobs';
import { signingRoutes } from './signing/routes';
import { startTeamJobs } from './teams/jobs';
import { teamRoutes } from './teams/routes';
import { templateRoutes } from './templates/routes';
import { startWebhookJobs } from './webhooks/jobs';
import { webhookRoutes } from './webhooks/routes';
import { webPageRoutes } from './webPages/routes';

type Routes = (app: App, services: Services) => void | Promise<void>;
type StartJobs = (services: Services) => Promise<void>;

/** The JSON API. A route here is closed to all but those its `access` names. */
export const apiRoutes: Routes[] = [
  fileRoutes,
  filePageRoutes,
  listRoutes,
  pinnedFilterRoutes,
  documentRoutes,
  signingRoutes,
  notificationRoutes,
  sealingRoutes,
  savedSignatureRoutes,
  templateRoutes,
  accountRoutes,
  teamRoutes,
  apiKeyRoutes,
  webhookRoutes,
  healthRoutes,
];

/** Web pages and their files, which anyone may fetch. */
export const pageRoutes: Routes[] = [webPageRoutes];

export const jobStarters: StartJobs[] = [
  startFileJobs,
  startDocumentJobs,
  startSigningJobs,
  startMailJobs,
  startSealingJobs,
  startAccountJobs,
  startTeamJobs,
  startWebhookJobs,
];
