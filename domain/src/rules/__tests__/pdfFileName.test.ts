import { expect, it } from 'vitest';

import { pdfFileName } from '../pdfFileName';

it.each([
  ['Lease.PDF', 'Lease.pdf'],
  ['Flat 2/3: "lease"?', 'Flat 2 3 lease.pdf'],
  ['../../secrets', 'secrets.pdf'],
  ['租赁合同', '租赁合同.pdf'],
  ['???', 'Document.pdf'],
])('names the title %s as %s', (title, name) => {
  expect(pdfFileName(title, 'file')).toBe(name);
});

it('keeps the longest name within what file systems allow', () => {
  const name = pdfFileName('🏠'.repeat(200), 'audit');

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
