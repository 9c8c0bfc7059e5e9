import { z } from 'zod';

import { MAX_MERGED_FILES, MAX_TITLE_LENGTH } from '../limits';
import { idSchema, typedLine } from './common';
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

/** In one upload. Together they count as one file, also towards its size. */
export const MAX_PHOTOS = 50;

/** No name is refused: it is tidied, cut to length or made up. */
export const fileNameSchema = z
  .string()
  .overwrite(name => name.slice(0, MAX_TITLE_LENGTH))
  .pipe(typedLine('A file name', MAX_TITLE_LENGTH).min(1))
  .catch('Untitled');

export const uploadQuerySchema = z.object({
  turns: z
    .string()
    .regex(
      /^([0-3](,[0-3])*)?$/,
      'Give 0 to 3 quarter turns for each photo, like 0,1,3.',
    )
    .default('')
    .describe('Clockwise quarter turns for each photo, like 0,1,3.')
    .transform(list => list.split(',').map(Number)),
});

export const TOO_MANY_FILES = `You can merge at most ${MAX_MERGED_FILES} files.`;

export const mergeFilesSchema = z.object({
  fileIds: z
    .array(idSchema)
    .min(1, 'Choose the files to merge.')
    .max(MAX_MERGED_FILES, TOO_MANY_FILES),
});

export const pageParamsSchema = z.object({
  id: idSchema,
  page: z.coerce.number().int().min(1),
});

export const pageImageQuerySchema = z.object({
  width: z.coerce
    .number()
    .positive()
    .default(1200)
    .describe('In pixels. It is rounded up to one of a few widths.'),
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

export const suggestionsSchema = z.object({ items: z.array(suggestionSchema) });
