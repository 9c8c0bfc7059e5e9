import { monogramOf } from '../monogram';

it.each([
  ['Example Tenant', 'ET'],
  ['  example  middle   tenant ', 'ET'],
  ['Example', 'E'],
  ['Example (Tenant)', 'ET'],
  ['e\u0301xample tenant', 'E\u0301T'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('shortens "%s" to "%s"', (name, letters) => {
  expect(monogramOf(name)).toBe(letters);
});
