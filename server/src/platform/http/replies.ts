import { z } from 'zod';

export const emptyReply = { 200: z.object({}) };

interface BinaryReply {
  200: { content: Record<string, { schema: z.ZodUnknown }> };
}

export function binaryReply(mediaType: string): BinaryReply {
  const schema = z.unknown().meta({ type: 'string', format: 'binary' });
  return { 200: { content: { [mediaType]: { schema } } } };
}
