import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ConfirmEmailScreen } from '../containers/Auth/ConfirmEmailScreen';
import { MagicLinkScreen } from '../containers/Auth/MagicLinkScreen';
import { ResetPasswordScreen } from '../containers/Auth/ResetPasswordScreen';
import { SignInScreen } from '../containers/Auth/SignInScreen';
import { SignUpScreen } from '../containers/Auth/SignUpScreen';
import { DocumentDetailScreen } from '../containers/DocumentDetail/DocumentDetailScreen';
import { DocumentReaderScreen } from '../containers/DocumentReader/DocumentReaderScreen';
import { FieldEditorScreen } from '../containers/FieldEditor/FieldEditorScreen';
import { ApiKeysScreen } from '../containers/Integrations/ApiKeysScreen';
import { WebhookDeliveriesScreen } from '../containers/Integrations/WebhookDeliveriesScreen';
import { WebhooksScreen } from '../containers/Integrations/WebhooksScreen';
import { NewDocumentScreen } from '../containers/NewDocument/NewDocumentScreen';
import { RecipientsScreen } from '../containers/Recipients/RecipientsScreen';
import { ReviewScreen } from '../containers/Review/ReviewScreen';
import { SavedSignaturesScreen } from '../containers/SavedSignatures/SavedSignaturesScreen';
import { ChangePasswordScreen } from '../containers/Settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../containers/Settings/DeleteAccountScreen';
import { DisclosureScreen } from '../containers/Settings/DisclosureScreen';
import { NotificationPreferencesScreen } from '../containers/Settings/NotificationPreferencesScreen';
import { ProfileScreen } from '../containers/Settings/ProfileScreen';
import { HandOverScreen } from '../containers/Signing/HandOverScreen';
import { HostingScreen } from '../containers/Signing/HostingScreen';
import { SigningLinkScreen } from '../containers/Signing/SigningLinkScreen';
import { SigningScreen } from '../containers/Signing/SigningScreen';
import { TeamScreen } from '../containers/Team/TeamScreen';
import { UseTemplateScreen } from '../containers/Templates/UseTemplateScreen';
import { useAppSelector } from '../reducers/hooks';
import { selectGuest, selectUserId } from '../reducers/sessionSlice';
import { Tabs } from './Tabs';
import type { StackParams } from './types';

const { Navigator, Screen } = createNativeStackNavigator<StackParams>();

// A swipe on these moves a field, the page or the pen, and must not leave.
const NO_BACK_SWIPE = { gestureEnabled: false };

const signingLinkScreen = (
  <Screen
    name='SigningLink'
    component={SigningLinkScreen}
    options={NO_BACK_SWIPE}
  />
);

const signedOutScreens = (
  <>
    <Screen name='SignIn' component={SignInScreen} />
    <Screen name='SignUp' component={SignUpScreen} />
    <Screen name='MagicLink' component={MagicLinkScreen} />
    <Screen name='ResetPassword' component={ResetPasswordScreen} />
    {signingLinkScreen}
  </>
);

const accountScreens = (
  <>
    <Screen name='Tabs' component={Tabs} />
    <Screen name='ConfirmEmail' component={ConfirmEmailScreen} />

    <Screen name='NewDocument' component={NewDocumentScreen} />
    <Screen name='Recipients' component={RecipientsScreen} />
    <Screen
      name='FieldEditor'
      component={FieldEditorScreen}
      options={NO_BACK_SWIPE}
    />
    <Screen name='Review' component={ReviewScreen} />
    <Screen name='UseTemplate' component={UseTemplateScreen} />

    <Screen name='DocumentDetail' component={DocumentDetailScreen} />
    <Screen
      name='DocumentReader'
      component={DocumentReaderScreen}
      options={NO_BACK_SWIPE}
    />
    <Screen name='Signing' component={SigningScreen} options={NO_BACK_SWIPE} />
    {signingLinkScreen}
    <Screen name='HandOver' component={HandOverScreen} />

    <Screen name='Profile' component={ProfileScreen} />
    <Screen name='ChangePassword' component={ChangePasswordScreen} />
    <Screen name='Team' component={TeamScreen} />
    <Screen
      name='NotificationPreferences'
      component={NotificationPreferencesScreen}
    />
    <Screen name='SavedSignatures' component={SavedSignaturesScreen} />
    <Screen name='ApiKeys' component={ApiKeysScreen} />
    <Screen name='Webhooks' component={WebhooksScreen} />
    <Screen name='WebhookDeliveries' component={WebhookDeliveriesScreen} />
    <Screen name='Disclosure' component={DisclosureScreen} />
    <Screen name='DeleteAccount' component={DeleteAccountScreen} />
  </>
);

// With no other screen in the navigator, a guest has nowhere to go back to.
const guestScreens = (
  <>
    <Screen name='Hosting' component={HostingScreen} />
  </>
);

export function RootStack(): ReactNode {
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const isHosting = useAppSelector(selectGuest) !== null;
  const signedInScreens = isHosting ? guestScreens : accountScreens;

  return (
    <Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? signedInScreens : signedOutScreens}
    </Navigator>
  );
}
