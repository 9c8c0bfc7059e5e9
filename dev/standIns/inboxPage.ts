import { lightPalette as colours } from '@paraph/domain/look/palette';
import { fastify } from 'fastify';

import { html, type Html } from '../../server/src/platform/html';
import type { Inbox } from './inbox';
import type { SmsLog } from './smsLog';

const HTML = 'text/html; charset=utf-8';

const head: Html = {
  markup: `<!doctype html>
    <html lang="en">
    <title>Paraph inbox</title>
    <style>
      body { margin: 0; font: 14px/20px system-ui, sans-serif; color: ${colours.ink} }
      main { display: grid; grid-template-columns: minmax(260px, 380px) 1fr; height: 100vh }
      iframe { width: 100%; height: 100%; border: 0 }
      iframe + iframe { background: ${colours.canvas} }
      h1, p { margin: 0; padding: 16px }
      h1 { font-size: 18px }
      a { display: block; padding: 12px 16px; border-top: 1px solid ${colours.line}; color: inherit; text-decoration: none }
      a[href]:hover, a:focus { background: ${colours['warning-tint']} }
      small { display: block; font-size: 12px; color: ${colours.muted} }
    </style>`,
};

/** A page to read the mails and SMS codes that the dev server has sent. */
export async function serveInboxPage(
  inbox: Inbox,
  sms: SmsLog,
  port: number,
): Promise<string> {
  const app = fastify();

  app.get('/', (_request, reply) =>
    reply.type(HTML).send(
      html`${head}
        <main>
          <iframe title="Messages" src="/list"></iframe>
          <iframe title="Mail" name="mail" src="/mails/-1"></iframe>
        </main>`.markup,
    ),
  );

  app.get('/list', (_request, reply) =>
    reply.type(HTML).header('refresh', '3').send(list(inbox, sms).markup),
  );

  // Paraph's pages refuse to be framed, so a mail's links open in a new tab.
  app.get<{ Params: { index: string } }>('/mails/:index', (request, reply) => {
    const mail = inbox.all.at(Number(request.params.index));
    return reply
      .type(HTML)
      .send(mail?.html.replace('<head>', '<head><base target="_blank">'));
  });

  app.get('/messages.json', () => ({ mails: inbox.all, sms: sms.all }));

  return app.listen({ host: '127.0.0.1', port });
}

function list(inbox: Inbox, sms: SmsLog): Html {
  const mails = inbox.all.map(({ to, subject, at }, index) => ({
    at,
    row: html`<a href="/mails/${String(index)}" target="mail"
      >${summary(subject, `Mail to ${to}`, at)}</a
    >`,
  }));
  const texts = sms.all.map(({ to, text, at }) => ({
    at,
    row: html`<a>${summary(text, `SMS to ${to}`, at)}</a>`,
  }));
  const rows = [...mails, ...texts]
    .sort((a, b) => b.at.getTime() - a.at.getTime())
    .map(({ row }) => row);

  return html`${head}
    <h1>Paraph inbox</h1>
    ${rows.length > 0 ? rows : html`<p>Mails and SMS codes will show here.</p>`}`;
}

function summary(headline: string, addressee: string, at: Date): Html {
  return html`<b>${headline}</b
    ><small>${addressee} at ${at.toLocaleTimeString()}</small>`;
}
