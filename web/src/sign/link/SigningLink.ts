import { DISCLOSURE } from '@paraph/domain/rules/disclosure';
import type { Entries } from '@paraph/domain/rules/walkthrough';
import type { ErrorReply } from '@paraph/domain/schemas/common';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type {
  Finish,
  Invitation,
  SigningSession,
} from '@paraph/domain/schemas/signing';
import type { LiveLink } from '@paraph/domain/signingPage';

import {
  readJson,
  request,
  type RequestOptions,
  statusOf,
  toErrorReply,
} from '../../api/request';
import { keep, type Kept, NOTHING_KEPT, readKept } from './kept';

export interface LinkState extends LiveLink, Kept {
  /** Why the link stopped working while the page was open. */
  deadLink: ErrorReply | null;
  /** What the recipient did on this visit. */
  answer: 'finished' | 'declined' | null;
  sessionLapsed: boolean;
}

const LAPSED = 401;
const GONE = 410;

/** One recipient's dealings with the server, as a store that React reads. */
export class SigningLink {
  state: LinkState;
  private readonly listeners = new Set<() => void>();
  private opening: Promise<SigningSession> | null = null;

  constructor(
    readonly token: string,
    start: LiveLink,
  ) {
    this.state = {
      ...start,
      ...readKept(token),
      deadLink: null,
      answer: null,
      sessionLapsed: false,
    };
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async sendCode(): Promise<void> {
    await request('/signing/code', { body: { token: this.token } });
    this.update({ awaitsCode: true });
  }

  /** Starts a session, which records that the document was viewed. */
  open(code?: string): Promise<SigningSession> {
    this.opening ??= this.startSession(code).finally(() => {
      this.opening = null;
    });
    return this.opening;
  }

  async loadDocument(): Promise<void> {
    const response = await this.requestDocument('');
    this.update({ document: await readJson<DocumentDetail>(response) });
  }

  async consent(): Promise<void> {
    const body = { version: DISCLOSURE.version };
    await this.requestDocument('/consent', { body });
    this.update({ hasAgreed: true });
  }

  keepEntries(entries: Entries): void {
    this.update({ entries });
  }

  async finish(body: Finish): Promise<void> {
    const response = await this.requestDocument('/sign', { body });
    const stage = stageAfterFinish(await readJson<DocumentDetail>(response));

    this.update({
      invitation: { ...this.state.invitation, stage },
      answer: 'finished',
      entries: null,
    });
  }

  async decline(reason: string): Promise<void> {
    await this.requestDocument('/decline', { body: { reason } });
    this.update({ ...NOTHING_KEPT, answer: 'declined' });
  }

  /** Learns where the request stands now. Without a reply, nothing changes. */
  async refresh(): Promise<void> {
    const asked = this.state.invitation;
    try {
      const body = { token: this.token };
      const response = await request('/signing/invitation', { body });
      const invitation = await readJson<Invitation>(response);
      // A Finish that overtook this reply knows better.
      if (this.state.invitation === asked) {
        this.update({ invitation });
      }
    } catch (error) {
      if (statusOf(error) === GONE) {
        this.update({ ...NOTHING_KEPT, deadLink: toErrorReply(error) });
      }
    }
  }

  /** Calls a route under `/documents/:id`, in a session of this recipient. */
  async requestDocument(
    path: string,
    options: RequestOptions = {},
  ): Promise<Response> {
    try {
      return await this.requestInSession(path, options);
    } catch (error) {
      if (statusOf(error) === LAPSED) {
        this.update({ session: null, sessionLapsed: true });
      }
      if (statusOf(error) !== null) {
        await this.refresh();
      }
      throw error;
    }
  }

  private async requestInSession(
    path: string,
    options: RequestOptions,
  ): Promise<Response> {
    const send = (session: SigningSession): Promise<Response> =>
      request(`/documents/${session.documentId}${path}`, {
        ...options,
        bearer: session.accessToken,
      });

    try {
      return await send(this.state.session ?? (await this.open()));
    } catch (error) {
      const needsNoCode = this.state.invitation.authType === 'none';
      if (statusOf(error) === LAPSED && needsNoCode) {
        return send(await this.open());
      }
      throw error;
    }
  }

  private async startSession(code?: string): Promise<SigningSession> {
    const body = { token: this.token, code };
    const response = await request('/signing/open', { body });
    const session = await readJson<SigningSession>(response);

    this.update({ session, sessionLapsed: false, awaitsCode: false });
    return session;
  }

  private update(change: Partial<LinkState>): void {
    this.state = { ...this.state, ...change };
    keep(this.token, this.state);
    this.listeners.forEach(listener => listener());
  }
}

function stageAfterFinish(document: DocumentDetail): Invitation['stage'] {
  if (document.status === 'completed') {
    return 'completed';
  }
  return document.finalising ? 'finalising' : 'waiting_for_others';
}
