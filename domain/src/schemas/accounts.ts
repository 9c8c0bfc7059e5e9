import { z } from 'zod';

import {
  CODE_DIGITS,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits';
import { emailSchema, nameSchema } from './common';

export const newPasswordSchema = z
  .string('Enter a password.')
  .min(
    MIN_PASSWORD_LENGTH,
    `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .max(
    MAX_PASSWORD_LENGTH,
    `A password can have at most ${MAX_PASSWORD_LENGTH} characters.`,
  );

const givenPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, 'That password is too long.');

export const oneTimeCodeSchema = z
  .string(`Enter the ${CODE_DIGITS}-digit code.`)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${CODE_DIGITS}}$`),
    `Enter the ${CODE_DIGITS}-digit code.`,
  );

const secretSchema = z.string().min(1).max(500);

export const teamRoleSchema = z.enum(['member', 'admin']);
export type TeamRole = z.infer<typeof teamRoleSchema>;

/** News about one's own documents. A request to sign is always delivered. */
export const notificationTopicSchema = z.enum([
  'viewed',
  'signed',
  'completed',
  'declined',
  'expiry',
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

export const notificationPreferencesSchema = z.record(
  notificationTopicSchema,
  z.object({ email: z.boolean(), app: z.boolean() }),
);
export type NotificationPreferences = z.infer<
  typeof notificationPreferencesSchema
>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  teamId: z.string().nullable(),
  role: teamRoleSchema,
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  notificationPreferences: notificationPreferencesSchema,
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type SignUp = z.infer<typeof signUpSchema>;

export const logInSchema = z.object({
  email: emailSchema,
  password: givenPasswordSchema,
});
export type LogIn = z.infer<typeof logInSchema>;

export const emailRequestSchema = z.object({ email: emailSchema });
export type EmailRequest = z.infer<typeof emailRequestSchema>;

export const refreshSchema = z.object({ refreshToken: secretSchema });

/** The code or the link's token from a confirmation mail. */
export const confirmEmailSchema = z.union([
  z.object({ code: oneTimeCodeSchema }),
  z.object({ token: secretSchema }),
]);
export type ConfirmEmail = z.infer<typeof confirmEmailSchema>;

/** The code or the link's token from a sign-in or reset mail. */
export const mailProofSchema = z.union([
  z.object({ email: emailSchema, code: oneTimeCodeSchema }),
  z.object({ token: secretSchema }),
]);
export type MailProof = z.infer<typeof mailProofSchema>;

export const resetPasswordSchema = z.object({
  proof: mailProofSchema,
  password: newPasswordSchema,
});
export type ResetPassword = z.infer<typeof resetPasswordSchema>;

// An account made by magic link has no current password to give.
export const changePasswordSchema = z.object({
  currentPassword: givenPasswordSchema.optional(),
  password: newPasswordSchema,
});
export type ChangePassword = z.infer<typeof changePasswordSchema>;

export const deleteAccountSchema = z.object({
  password: givenPasswordSchema.optional(),
});
export type DeleteAccount = z.infer<typeof deleteAccountSchema>;

export const profileChangeSchema = z.object({
  name: nameSchema.optional(),
  notificationPreferences: notificationPreferencesSchema.optional(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const usageSchema = z.object({
  year: z.number(),
  sentCount: z.number(),
  /** Null on the paid plan. */
  limit: z.number().nullable(),
});
export type Usage = z.infer<typeof usageSchema>;

/** What the operator has set up, so that the app offers only what works. */
export const capabilitiesSchema = z.object({
  sms: z.boolean(),
  officeConversion: z.boolean(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;
