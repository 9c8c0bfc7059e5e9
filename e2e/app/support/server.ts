export async function callJson(url, { method = 'GET', token, body } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} gave ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** Runs the real server, on a database of its own, for this test file. */
export function useServer({ sms = true } = {}) {
  let controlUrl;

  const control = (name, body = {}) =>
    callJson(`${controlUrl}/${name}`, { method: 'POST', body });

  const server = {
    url: '',
    control,
    mails: to => control('mails', { to }),
    nextMail: (to, subject) =>
      control('next-mail', { to, subject: subject?.source }),
    nextSms: to => control('next-sms', { to }),
    advanceClock: duration => control('advance-clock', duration),
    runRecurringJobs: () => control('run-recurring-jobs'),
    idle: () => control('idle'),
    sql: (text, values) => control('sql', { text, values }),
  };

  beforeAll(async () => {
    ({ url: server.url, controlUrl } = await callJson(
      `${process.env.TEST_SERVERS_URL}/start`,
      { method: 'POST', body: { sms } },
    ));
  });
  afterAll(() => control('stop'));

  return server;
}
