import type { PageSize, Suggestion } from '@paraph/domain/schemas/files';
import type { Generated, JSONColumnType, Selectable, Updateable } from 'kysely';

import type { EmptyFormField } from '../../../pdf/clean/workingPdf';

export type UploadKind = 'pdf' | 'office' | 'images';

/** One file exactly as a person sent it. */
export interface Upload {
  name: string;
  key: string;
  sha256: string;
  /** Clockwise, for a photo. */
  quarterTurns: number;
  /** It came with a digital signature of its own. */
  isSigned: boolean;
}

type OptionalJson<T extends object | null> = JSONColumnType<
  T,
  string | undefined
>;

interface FileTable {
  id: string;
  ownerId: string | null;
  name: string;
  kind: UploadKind | 'merged';
  status: 'processing' | 'ready' | 'failed';
  error: string | null;
  /** A merged file lists those of all its parts. */
  uploads: JSONColumnType<Upload[]>;
  /** The files that a merged file is made of, in order. */
  partIds: Generated<string[]>;
  workingKey: string | null;
  workingSha256: string | null;
  pages: OptionalJson<PageSize[]>;
  warnings: OptionalJson<string[]>;
  formFields: OptionalJson<EmptyFormField[]>;
  /** Null until somebody asks for them. */
  suggestions: OptionalJson<Suggestion[] | null>;
  createdAt: Date;
  /** Null if the clean-up job last found the file in use. */
  unusedSince: Date | null;
}

export type FileRow = Selectable<FileTable>;
export type FileUpdate = Updateable<FileTable>;

export interface FileTables {
  files: FileTable;
}
