import { expect, it } from 'vitest';

import { valueProblem } from '../fieldValues';

const typed = { kind: 'typed', text: 'Example Tenant', font: 'caveat' };
const aField = (type, required = true) => ({
  type,
  required,
  page: 2,
  label: '',
  options: ['Yes', 'No'],
});

it.each([
  ['signature', typed],
  ['initials', typed],
  ['text', 'Flat 4'],
  ['name', 'Example Tenant'],
  ['checkbox', 'true'],
  ['dropdown', 'No'],
  ['date', undefined],
])('accepts a fitting value in a %s field', (type, value) => {
  expect(valueProblem(aField(type), value)).toBeNull();
});

it.each([
  ['signature', 'Example Tenant', 'drawn, typed or saved'],
  ['text', typed, 'takes text'],
  ['checkbox', 'yes', '"true" or "false"'],
  ['dropdown', 'Maybe', 'one of its options'],
])('refuses the wrong kind of value in a %s field', (type, value, words) => {
  expect(valueProblem(aField(type), value)).toContain(words);
});

it('names the required field that is blank', () => {
  expect(valueProblem({ ...aField('text'), label: 'Rent' }, '  ')).toBe(
    'The text field "Rent" on page 2 is required.',
  );
});

it('lets an optional field stay empty', () => {
  expect(valueProblem(aField('signature', false), undefined)).toBeNull();
});

it('wants a checkbox ticked only where it is required', () => {
  expect(valueProblem(aField('checkbox'), 'false')).toContain('is required');
  expect(valueProblem(aField('checkbox', false), 'false')).toBeNull();
});
