import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_STROKE_POINTS } from '../limits';
import { DEFAULT_HANDWRITING, HANDWRITINGS } from '../look/handwriting';
import { typedLine } from './common';

const coordinateSchema = z.number().min(-1e6).max(1e6);

/** Points in the pad's own units, with y running down. */
export const strokesSchema = z
  .array(z.array(z.tuple([coordinateSchema, coordinateSchema])).min(1))
  .min(1, 'Draw your signature.')
  .refine(
    strokes => strokes.flat().length <= MAX_STROKE_POINTS,
    `A drawing can have at most ${MAX_STROKE_POINTS} points. Clear it and draw again.`,
  );
export type Strokes = z.infer<typeof strokesSchema>;

export const drawnSignatureSchema = z.object({
  kind: z.literal('drawn'),
  strokes: strokesSchema,
});

export const typedSignatureSchema = z.object({
  kind: z.literal('typed'),
  text: typedLine('A signature', MAX_NAME_LENGTH).min(1, 'Type your name.'),
  font: z.enum(HANDWRITINGS).default(DEFAULT_HANDWRITING),
});
export type TypedSignature = z.infer<typeof typedSignatureSchema>;

export const signatureSchema = z.discriminatedUnion('kind', [
  drawnSignatureSchema,
  typedSignatureSchema,
]);
export type Signature = z.infer<typeof signatureSchema>;

export const signatureKindSchema = z.enum(['signature', 'initials']);
export type SignatureKind = z.infer<typeof signatureKindSchema>;

export const newSavedSignatureSchema = z.object({
  kind: signatureKindSchema,
  signature: signatureSchema,
});
export type NewSavedSignature = z.infer<typeof newSavedSignatureSchema>;

export const savedSignatureSchema = newSavedSignatureSchema.extend({
  id: z.string(),
  isDefault: z.boolean(),
  createdAt: z.string(),
});
export type SavedSignature = z.infer<typeof savedSignatureSchema>;
