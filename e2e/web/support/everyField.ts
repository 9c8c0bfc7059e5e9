import { aField } from '../../../server/src/documents/__tests__/support/drafts';

/** One field of each type, and an optional one, down page 1. */
export function everyField(signer: { id: string }) {
  return [
    { type: 'signature' },
    { type: 'initials' },
    { type: 'name' },
    { type: 'date' },
    { type: 'text', label: 'Rent' },
    { type: 'dropdown', label: 'Term', options: ['6 months', '12 months'] },
    { type: 'checkbox', label: 'No pets', w: 0.03 },
    { type: 'text', label: 'Remarks', required: false },
  ].map((field, row) =>
    aField(signer, { y: 0.4 + row * 0.04, h: 0.025, ...field }),
  );
}
