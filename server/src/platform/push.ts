import type { AppNotification } from '@paraph/domain/schemas/notifications';

export interface PushGateway {
  send(userId: string, notification: AppNotification): Promise<void>;
}

/** No push vendor is chosen. An open app hears the same news as live events. */
export const noPushVendor: PushGateway = { send: () => Promise.resolve() };
