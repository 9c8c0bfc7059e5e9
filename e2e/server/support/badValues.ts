import fc from 'fast-check';

import type { Request } from '../accessTable/row';

export const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '\u200b',
  '\u202eabc',
  '\uffff\u{10ffff}',
  '👩‍👩‍👧‍👦 ﷽ 𐀀',
  `e${'\u0301'.repeat(90)}`,
  'W'.repeat(100),
  'one\r\nBcc: two@example.com',
  `'"; -- %_\\ ) $& $1 <b>{{x}}`,
];

const ODD_VALUES = [
  ...[
    undefined,
    null,
    true,
    [],
    {},
    [null],
    [[]],
    ['a', 'b'],
    { kind: 'same' },
  ],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...[
    'NaN',
    'Infinity',
    '9'.repeat(30),
    '__proto__',
    'constructor',
    '..',
    '%',
    'x'.repeat(3000),
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    'Etc/Unknown',
    'Etc/GMT-14',
    'EST',
  ],
  ...[
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.9999999-23:59',
    '2016-12-31T23:59:60Z',
  ],
  '00000000-0000-0000-0000-000000000000',
  JSON.parse('{"__proto__": {"role": "admin"}, "toString": 1}'),
  JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`),
];

export const badValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_TEXTS) },
  { weight: 5, arbitrary: fc.constantFrom(...ODD_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
);

function isContainer(value) {
  return Array.isArray(value) || value?.constructor === Object;
}

function placesIn(value, path: string[]): string[][] {
  const inner = isContainer(value)
    ? Object.entries(value).flatMap(([key, part]) =>
        placesIn(part, [...path, key]),
      )
    : [];
  return [path, ...inner];
}

/** The path to each value of a request, at any depth. */
export function placesOf(
  route: string,
  { params = {}, query = {}, body }: Request,
) {
  return [
    ...Object.keys(params)
      .filter(name => route.includes(name))
      .map(name => ['params', name]),
    ...Object.keys(query).map(name => ['query', name]),
    ...(route.startsWith('GET') ? [] : placesIn(body, ['body'])),
  ];
}

function replaced(container, [key, ...rest]: string[], value) {
  return Object.assign(Array.isArray(container) ? [] : {}, container, {
    [key]: rest.length > 0 ? replaced(container[key], rest, value) : value,
  });
}

export function withValueAt(request: Request, place: string[], value): Request {
  const goesInUrl = place[0] !== 'body' && typeof value === 'object';
  return replaced(request, place, goesInUrl ? JSON.stringify(value) : value);
}
