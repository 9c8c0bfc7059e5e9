import { lightPalette, recipientColour } from '@paraph/domain/look/palette';
import type { DraftField, FieldType } from '@paraph/domain/schemas/fields';

import type { IconName } from '../../components/Icon';
import type { LocalRecipient } from '../../reducers/drafts/types';

/** What the palette offers: each type of field, and the sender's own text. */
export type Tool = FieldType | 'senderText';

export const TOOLS: Tool[] = [
  'signature',
  'initials',
  'date',
  'name',
  'text',
  'checkbox',
  'dropdown',
  'senderText',
];

export const TOOL_ICONS: Record<Tool, IconName> = {
  signature: 'signature-freehand',
  initials: 'format-letter-case-upper',
  date: 'calendar-blank-outline',
  name: 'account-outline',
  text: 'form-textbox',
  checkbox: 'checkbox-marked-outline',
  dropdown: 'form-dropdown',
  senderText: 'format-text',
};

export function toolOf({
  type,
  recipientId,
}: Pick<DraftField, 'type' | 'recipientId'>): Tool {
  return type === 'text' && recipientId === null ? 'senderText' : type;
}

export function typeOf(tool: Tool): FieldType {
  return tool === 'senderText' ? 'text' : tool;
}

/** A field lies on paper, so its colour is the same in both themes. */
export function colourOf(owner: LocalRecipient | undefined): string {
  return owner ? recipientColour(owner.colourIndex) : lightPalette.muted;
}

/** The same colour, mostly see-through. */
export function washOf(colour: string): string {
  return `${colour}24`;
}
