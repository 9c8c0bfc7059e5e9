// The sample data of `npm run dev` signs up the same way as the tests do.
export { Account, bodyOf, signUp, uniqueEmail } from '../../../../dev/accounts';
