// The sample data of `npm run dev` waits the same way as the tests do.
export { waitUntil } from '../../../../dev/waitUntil';
