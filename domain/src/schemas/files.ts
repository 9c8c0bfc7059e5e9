import { z } from 'zod';

import { MAX_MERGED_FILES } from '../limits';
import { idSchema } from './common';
import { boxSchema, fieldTypeSchema } from './fields';

/** Displayed points: after CropBox, UserUnit and Rotate. */
export const pageSizeSchema = z.object({
  width: z.number(),
  height: z.number(),
});
export type PageSize = z.infer<typeof pageSizeSchema>;

export const uploadedFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z.enum(['processing', 'ready', 'failed']),
  /** The cause of a failure, fit to show. */
  error: z.string().nullable(),
  /** What the sender should know about the file, fit to show. */
  warnings: z.array(z.string()),
  pages: z.array(pageSizeSchema),
});
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

export const mergeFilesSchema = z.object({
  fileIds: z
    .array(idSchema)
    .min(1, 'Choose the files to merge.')
    .max(MAX_MERGED_FILES, `You can merge at most ${MAX_MERGED_FILES} files.`),
});

export const pageParamsSchema = z.object({
  id: idSchema,
  page: z.coerce.number().int().min(1),
});

export const pageTextSchema = z.object({ text: z.string() });
export type PageText = z.infer<typeof pageTextSchema>;

export const suggestionSchema = boxSchema.extend({
  type: fieldTypeSchema,
  page: z.number(),
  /** Whose it is: the first party to sign is 1, the next is 2. */
  party: z.number(),
  source: z.enum(['form', 'tag', 'line']),
  label: z.string(),
  options: z.array(z.string()),
  required: z.boolean(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;
