import { randomUUID } from 'node:crypto';

import { toForm } from '../../../dev/apiClient';
import { makeContractPdf } from '../../../dev/samples/contractPdf';
import { aDraft } from '../../../server/src/documents/__tests__/support/drafts';
import { added, aTemplate, fullTemplate, SIGNATURE } from './examples';
import {
  ANY_ACCOUNT,
  ANY_ACCOUNT_OR_KEY,
  everyone,
  OWNER,
  OWNER_OR_KEY,
  OWNERS_LIST,
  OWNERS_OR_KEYS_LIST,
  type Row,
} from './row';

const pdf = { name: 'lease.pdf', bytes: await makeContractPdf({ pages: 1 }) };
const upload = () => ({ query: { turns: '0' }, body: toForm([pdf]) });

const aboutFile = ({ draft }) => ({
  params: { id: draft.fileId, page: 1 },
  query: { width: 200 },
});
const aboutTemplate = async scene => ({
  params: { id: await aTemplate(scene) },
});
const aSignature = ({ owner }) => added(owner, '/saved-signatures', SIGNATURE);
const aboutSignature = async scene => ({
  params: { id: await aSignature(scene) },
});

export const libraryRows: Row[] = [
  { route: 'POST /files', request: upload, answers: ANY_ACCOUNT_OR_KEY },
  { route: 'POST /verify', request: upload, answers: everyone(200) },
  {
    route: 'POST /files/merge',
    request: ({ draft }) => ({
      body: { fileIds: [draft.fileId, draft.fileId] },
    }),
    answers: OWNER_OR_KEY,
  },
  ...[
    'GET /files/:id',
    'GET /files/:id/suggestions',
    'GET /files/:id/pages/:page/image',
    'GET /files/:id/pages/:page/pdf',
    'GET /files/:id/pages/:page/text',
    'POST /files/:id/retry',
  ].map(route => ({ route, request: aboutFile, answers: OWNER_OR_KEY })),

  {
    route: 'GET /templates',
    request: async scene => ({
      query: { limit: 25, cursor: '' },
      subject: await aTemplate(scene),
    }),
    answers: OWNERS_OR_KEYS_LIST,
  },
  {
    route: 'GET /templates/:id',
    request: aboutTemplate,
    answers: OWNER_OR_KEY,
  },
  {
    route: 'DELETE /templates/:id',
    request: aboutTemplate,
    answers: OWNER_OR_KEY,
  },
  {
    route: 'PUT /templates/:id',
    when: "of a new template with the owner's file",
    request: ({ draft }) => ({
      params: { id: randomUUID() },
      body: fullTemplate(draft.fileId),
    }),
    answers: OWNER_OR_KEY,
  },
  {
    route: 'PUT /templates/:id',
    when: "over the owner's template, with the stranger's file",
    request: async scene => ({
      ...(await aboutTemplate(scene)),
      body: fullTemplate((await aDraft(scene.stranger)).fileId),
    }),
    answers: { ...OWNER_OR_KEY, owner: 404, ownersKey: 404 },
  },

  {
    route: 'GET /saved-signatures',
    request: async scene => ({ subject: await aSignature(scene) }),
    answers: OWNERS_LIST,
  },
  {
    route: 'POST /saved-signatures',
    request: () => ({ body: SIGNATURE }),
    answers: ANY_ACCOUNT,
  },
  {
    route: 'POST /saved-signatures/:id/default',
    request: aboutSignature,
    answers: OWNER,
  },
  {
    route: 'DELETE /saved-signatures/:id',
    request: aboutSignature,
    answers: OWNER,
  },
];
