import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Dashboard: undefined;
  Documents: { filter: DocumentFilter } | undefined;
  Templates: undefined;
  Notifications: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  MagicLink: { email?: string; token?: string };
  ResetPassword: { email?: string; token?: string };
  ConfirmEmail: { token: string } | undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;

  /** With `draftId`, it changes the file of that draft. */
  NewDocument: { purpose: 'document' | 'template'; draftId?: string };
  Recipients: { draftId: string; recipientId?: string };
  FieldEditor: { draftId: string; recipientId?: string; fieldId?: string };
  Review: { draftId: string };
  UseTemplate: { templateId: string };

  DocumentDetail: { documentId: string };
  DocumentReader: { documentId: string };
  Signing: { documentId: string; recipientId: string };
  SigningLink: { token: string };
  HandOver: { documentId: string; recipientId: string };
  /** The only screen there is while a guest holds the phone. */
  Hosting: undefined;

  Profile: undefined;
  ChangePassword: undefined;
  Team: undefined;
  NotificationPreferences: undefined;
  SavedSignatures: undefined;
  ApiKeys: undefined;
  Webhooks: undefined;
  WebhookDeliveries: { webhookId: string };
  Disclosure: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
