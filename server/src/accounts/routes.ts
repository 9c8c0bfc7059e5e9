import {
  capabilitiesSchema,
  changePasswordSchema,
  confirmEmailSchema,
  deleteAccountSchema,
  profileChangeSchema,
  sessionSchema,
  usageSchema,
  userSchema,
} from '@paraph/domain/schemas/accounts';

import { accountCallerOf, userCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { changePassword } from './changePassword';
import { changeProfile } from './changeProfile';
import { confirmEmail, resendConfirmation } from './confirmEmail';
import { deleteAccount } from './deleteAccount';
import { signInRoutes } from './signInRoutes';
import { readUsage } from './usage';
import { readUser, toUser } from './users';

const tags = ['Account'];

export function accountRoutes(app: App, services: Services): void {
  const { db, clock } = services;
  signInRoutes(app, services);

  app.post(
    '/auth/verify-email',
    {
      schema: {
        tags,
        summary: 'Confirm the email address',
        body: confirmEmailSchema,
        response: { 200: userSchema },
      },
    },
    request => confirmEmail(services, accountCallerOf(request), request.body),
  );

  app.post(
    '/auth/verify-email/resend',
    {
      schema: {
        tags,
        summary: 'Mail a new confirmation code and link',
        response: emptyReply,
      },
    },
    async request => {
      await resendConfirmation(services, accountCallerOf(request));
      return {};
    },
  );

  app.get(
    '/me',
    {
      config: { access: ['account', 'apiKey'] },
      schema: {
        tags,
        summary: 'Read the account',
        response: { 200: userSchema },
      },
    },
    async request => toUser(await readUser(db, userCallerOf(request).user.id)),
  );

  app.patch(
    '/me',
    {
      schema: {
        tags,
        summary: 'Change the name or the notification preferences',
        body: profileChangeSchema,
        response: { 200: userSchema },
      },
    },
    request => changeProfile(services, accountCallerOf(request), request.body),
  );

  app.post(
    '/me/password',
    {
      schema: {
        tags,
        summary: 'Change the password, and sign out other devices',
        body: changePasswordSchema,
        response: { 200: sessionSchema },
      },
    },
    request => changePassword(services, accountCallerOf(request), request.body),
  );

  app.post(
    '/me/delete',
    {
      schema: {
        tags,
        summary: 'Delete the account, and revoke its open requests',
        body: deleteAccountSchema,
        response: emptyReply,
      },
    },
    async request => {
      await deleteAccount(services, accountCallerOf(request), request.body);
      return {};
    },
  );

  app.get(
    '/usage',
    {
      config: { access: ['account', 'apiKey'] },
      schema: {
        tags,
        summary: 'Count the documents sent this year',
        response: { 200: usageSchema },
      },
    },
    request => readUsage(db, userCallerOf(request).user, clock.now()),
  );

  app.get(
    '/capabilities',
    {
      config: { access: 'public' },
      schema: {
        tags: ['Server'],
        summary: 'Learn which optional services are set up',
        response: { 200: capabilitiesSchema },
      },
    },
    () => ({
      sms: services.sms !== null,
      officeConversion: services.office !== null,
    }),
  );
}
