import type { RequestSettings } from '@paraph/domain/schemas/drafts';
import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import type {
  Signature,
  SignatureKind,
} from '@paraph/domain/schemas/signatures';
import type {
  TemplateField,
  TemplateRole,
} from '@paraph/domain/schemas/templates';
import type { Generated, JSONColumnType } from 'kysely';

interface TemplatesTable extends RequestSettings {
  id: string;
  ownerId: string;
  fileId: string;
  pageCount: number;
  roles: JSONColumnType<TemplateRole[]>;
  fields: JSONColumnType<TemplateField[]>;
  updatedAt: Date;
}

interface SavedSignaturesTable {
  id: string;
  userId: string;
  kind: SignatureKind;
  signature: JSONColumnType<Signature>;
  isDefault: boolean;
  createdAt: Date;
}

interface PinnedFiltersTable {
  id: string;
  position: Generated<number>;
  userId: string;
  name: string;
  query: JSONColumnType<DocumentFilter>;
}

/** Every file that this server has signed. It says nothing of their contents. */
export interface SealRow {
  id: string;
  sha256: string;
  sealedAt: Date;
}

/** A document's words without case or accents. Triggers keep it current. */
interface SearchTextRow {
  documentId: string;
  title: string;
  sender: string;
  recipients: string;
}

export interface LibraryTables {
  templates: TemplatesTable;
  savedSignatures: SavedSignaturesTable;
  pinnedFilters: PinnedFiltersTable;
  seals: SealRow;
  searchTexts: SearchTextRow;
}
