export interface Mailbox<Message> {
  post: (message: Message) => void;
  /** Gives the way to stop listening. */
  listen: (handler: (message: Message) => void) => () => void;
}

/** Holds messages until someone listens, as when a link launches the app. */
export function createMailbox<Message>(): Mailbox<Message> {
  const waiting: Message[] = [];
  let listener: ((message: Message) => void) | null = null;

  return {
    post: message => {
      if (listener) {
        listener(message);
      } else {
        waiting.push(message);
      }
    },
    listen: handler => {
      listener = handler;
      waiting.splice(0).forEach(message => handler(message));
      return () => {
        listener = null;
      };
    },
  };
}
