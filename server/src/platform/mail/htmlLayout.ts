import { lightPalette as colours } from '@paraph/domain/look/palette';

import { html, type Html } from '../html';
import type { MailContent } from './mail';

type Parts = Required<MailContent>;

// Mail programs drop style sheets and most layout, hence tables and inline styles.
const FONT = `font-family:Manrope,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif`;
const SMALL = `font-size:12px;line-height:18px;color:${colours.muted}`;
const DETAIL = `padding:12px 0;border-top:1px solid ${colours.line};font-size:14px;line-height:20px;vertical-align:top`;

const styles = {
  body: `margin:0;background:${colours.canvas}`,
  frame: `padding:32px 16px;background:${colours.canvas}`,
  column: `max-width:520px;table-layout:fixed;text-align:left;${FONT};color:${colours.ink}`,
  brand: `padding:0 4px 20px;font-size:20px;font-weight:700;letter-spacing:-0.5px`,
  flourish: `border-bottom:4px solid ${colours.accent}`,
  card: `padding:28px 24px 12px;border-radius:20px;background:${colours.surface};font-size:16px;line-height:24px;overflow-wrap:anywhere;word-break:break-word`,
  heading: `margin:0 0 12px;font-size:26px;line-height:32px;letter-spacing:-0.5px`,
  paragraph: `margin:0 0 16px`,
  quote: `margin:0 0 16px;padding:16px;border-radius:12px;background:${colours.canvas}`,
  quoteBy: `${SMALL};font-weight:700`,
  details: `margin:0 0 8px`,
  label: `${DETAIL};padding-right:16px;white-space:nowrap;color:${colours.muted}`,
  value: `${DETAIL};font-weight:600;text-align:right`,
  code: `margin:0 0 16px;padding:16px;border-radius:12px;background:${colours.canvas};font-size:32px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center`,
  button: `display:block;margin:0 0 16px;padding:13px 24px;border-radius:25px;background:${colours.accent};color:${colours['on-accent']};font-weight:700;text-align:center;text-decoration:none`,
  footnote: `padding:16px 4px 0;${SMALL}`,
};

export function toHtml(mail: MailContent): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${mail.subject}</title>
      </head>
      <body style="${styles.body}">
        <table role="presentation" width="100%" cellspacing="0">
          <tr>
            <td align="center" style="${styles.frame}">${column(mail)}</td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}

function column(mail: MailContent): Html {
  return html`<table
    role="presentation"
    width="100%"
    cellspacing="0"
    style="${styles.column}">
    <tr>
      <td style="${styles.brand}">
        <span style="${styles.flourish}">Paraph</span>
      </td>
    </tr>
    <tr>
      <td style="${styles.card}">
        <h1 style="${styles.heading}">${mail.heading}</h1>
        ${mail.paragraphs.map(paragraph)} ${mail.quote && quote(mail.quote)}
        ${mail.details && details(mail.details)}
        ${mail.code && html`<p style="${styles.code}">${mail.code}</p>`}
        ${mail.action && button(mail.action)}
      </td>
    </tr>
    <tr>
      <td style="${styles.footnote}">${mail.footnote}</td>
    </tr>
  </table>`;
}

function paragraph(text: string): Html {
  return html`<p style="${styles.paragraph}">${text}</p>`;
}

function quote({ by, text }: Parts['quote']): Html {
  const lines = text.split('\n').map(line => html`${line}<br />`);
  return html`<blockquote style="${styles.quote}">
    <div style="${styles.quoteBy}">${by}</div>
    <div dir="auto">${lines}</div>
  </blockquote>`;
}

function details(rows: Parts['details']): Html {
  return html`<table width="100%" cellspacing="0" style="${styles.details}">
    ${rows.map(
      ({ label, value }) =>
        html`<tr>
          <td style="${styles.label}">${label}</td>
          <td style="${styles.value}">${value}</td>
        </tr>`,
    )}
  </table>`;
}

function button({ label, url }: Parts['action']): Html {
  return html`<a href="${url}" style="${styles.button}">${label}</a>`;
}
