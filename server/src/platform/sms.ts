export interface Sms {
  to: string;
  text: string;
}

export interface SmsGateway {
  /** Rejects unless the gateway took the message. */
  send(sms: Sms): Promise<void>;
}

export interface SmsGatewaySettings {
  url: string;
  token: string;
}

const TIMEOUT_MS = 10_000;

export function createHttpSmsGateway({
  url,
  token,
}: SmsGatewaySettings): SmsGateway {
  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The SMS gateway answered ${response.status}.`);
      }
    },
  };
}
