import type {
  Capabilities,
  ChangePassword,
  ConfirmEmail,
  DeleteAccount,
  EmailRequest,
  LogIn,
  MailProof,
  ProfileChange,
  ResetPassword,
  Session,
  SignUp,
  User,
} from '@paraph/domain/schemas/accounts';

import type { ApiCall } from '../core/http/httpClient';
import { api, asQueryResult, type QueryResult } from './api';
import { beginSession, rememberUser, signOut } from './sessionThunks';
import type { AppDispatch, AppThunk } from './types';

function signedOutPost(url: string): (data: unknown) => ApiCall {
  return data => ({ url, method: 'POST', data, bearer: null });
}

/** Ends once the phone has kept the session, so a failure to keep it shows too. */
function signIn(call: ApiCall): AppThunk<Promise<User>> {
  return async (dispatch, _getState, { http }) => {
    const session = await http.request<Session>(call);
    await dispatch(beginSession(session));
    return session.user;
  };
}

function signInAt(
  url: string,
): (data: unknown, store: { dispatch: AppDispatch }) => QueryResult<User> {
  return (data, { dispatch }) =>
    asQueryResult(dispatch(signIn(signedOutPost(url)(data))));
}

interface Lifecycle<Reply> {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: Reply }>;
}

/** Hands a successful reply to a thunk. A failure is the screen's to show. */
function handReplyTo<Reply>(
  thunk: (reply: Reply) => AppThunk<Promise<void>>,
): (arg: unknown, lifecycle: Lifecycle<Reply>) => Promise<void> {
  return async (_arg, { dispatch, queryFulfilled }) => {
    const result = await queryFulfilled.catch(() => null);
    if (result) {
      await dispatch(thunk(result.data));
    }
  };
}

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<User, SignUp>({
      queryFn: signInAt('/auth/signup'),
    }),
    logIn: build.mutation<User, LogIn>({
      queryFn: signInAt('/auth/login'),
    }),
    requestMagicLink: build.mutation<unknown, EmailRequest>({
      query: signedOutPost('/auth/magic-link'),
    }),
    redeemMagicLink: build.mutation<User, MailProof>({
      queryFn: signInAt('/auth/magic-link/redeem'),
    }),
    requestPasswordReset: build.mutation<unknown, EmailRequest>({
      query: signedOutPost('/auth/forgot-password'),
    }),
    resetPassword: build.mutation<User, ResetPassword>({
      queryFn: signInAt('/auth/reset-password'),
    }),
    confirmEmail: build.mutation<User, ConfirmEmail>({
      query: data => ({ url: '/auth/verify-email', method: 'POST', data }),
      onQueryStarted: handReplyTo(rememberUser),
      // Documents and invites addressed to the account show from now on.
      invalidatesTags: ['Dashboard', 'Documents', 'Team'],
    }),
    resendConfirmation: build.mutation<unknown, void>({
      query: () => ({ url: '/auth/verify-email/resend', method: 'POST' }),
    }),
    me: build.query<User, void>({
      query: () => ({ url: '/me' }),
      onQueryStarted: handReplyTo(rememberUser),
      providesTags: ['Me', 'Team'],
    }),
    changeProfile: build.mutation<User, ProfileChange>({
      query: data => ({ url: '/me', method: 'PATCH', data }),
      onQueryStarted: handReplyTo(rememberUser),
    }),
    changePassword: build.mutation<Session, ChangePassword>({
      query: data => ({ url: '/me/password', method: 'POST', data }),
      // The server keeps this phone's sign-in, so its tokens stay as they are.
      onQueryStarted: handReplyTo<Session>(({ user }) => rememberUser(user)),
    }),
    deleteAccount: build.mutation<unknown, DeleteAccount>({
      query: data => ({ url: '/me/delete', method: 'POST', data }),
      onQueryStarted: handReplyTo(signOut),
    }),
    capabilities: build.query<Capabilities, void>({
      query: () => ({ url: '/capabilities' }),
      providesTags: ['Server'],
    }),
  }),
});

export const {
  useSignUpMutation,
  useLogInMutation,
  useRequestMagicLinkMutation,
  useRedeemMagicLinkMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useConfirmEmailMutation,
  useResendConfirmationMutation,
  useMeQuery,
  useChangeProfileMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
  useCapabilitiesQuery,
} = accountApi;
