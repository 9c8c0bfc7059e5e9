import type { Sms, SmsGateway } from '../../server/src/platform/sms';
import { MessageLog } from './messageLog';

export interface ReceivedSms extends Sms {
  code: string;
  at: Date;
}

/** An SMS gateway that keeps its messages, and sends none. */
export class SmsLog extends MessageLog<ReceivedSms> implements SmsGateway {
  constructor() {
    super(sms => sms.text);
  }

  send(sms: Sms): Promise<void> {
    this.add({
      ...sms,
      code: sms.text.match(/\b\d{6}\b/)?.[0] ?? '',
      at: new Date(),
    });
    return Promise.resolve();
  }
}
