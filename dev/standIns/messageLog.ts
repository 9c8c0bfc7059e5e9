import { EventEmitter, once } from 'node:events';

const WAIT_TIMEOUT_MS = 30_000;

/** The messages that a stand-in has been given, oldest first. */
export class MessageLog<Message extends { to: string }> {
  readonly all: Message[] = [];
  private readonly handedOut = new Set<Message>();
  private readonly arrivals = new EventEmitter().setMaxListeners(0);

  /** `headlineOf` gives the text that `next` holds its pattern to. */
  constructor(private readonly headlineOf: (message: Message) => string) {}

  add(message: Message): void {
    this.all.push(message);
    this.arrivals.emit('message');
  }

  to(address: string): Message[] {
    return this.all.filter(message => message.to === address);
  }

  /** Waits for the oldest matching message that no earlier call has returned. */
  async next(address: string, pattern = /.*/): Promise<Message> {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    while (!signal.aborted) {
      const found = this.to(address).find(
        message =>
          !this.handedOut.has(message) &&
          pattern.test(this.headlineOf(message)),
      );
      if (found) {
        this.handedOut.add(found);
        return found;
      }
      await once(this.arrivals, 'message', { signal }).catch(() => undefined);
    }

    const received = JSON.stringify(this.to(address).map(this.headlineOf));
    throw new Error(
      `Nothing new like ${pattern} reached ${address}, which got ${received}.`,
    );
  }
}
