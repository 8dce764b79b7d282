import { z } from 'zod';
import { id, optionalText, text } from './fields';
import { limits } from './limits';

export const documentType = z.enum(['contract', 'plan', 'receipt', 'quotation', 'other']);
export type DocumentType = z.infer<typeof documentType>;

export const documentMime = z.enum(['application/pdf', 'image/jpeg', 'image/png']);
export type DocumentMime = z.infer<typeof documentMime>;

export const document = z.object({
  id,
  projectId: id,
  stageId: id.nullable(),
  type: documentType,
  name: z.string(),
  fileUrl: z.string(),
  /** Pictures only. */
  thumbUrl: z.string().nullable(),
  mime: documentMime,
  sizeBytes: z.number(),
  /** Lower-case hex. */
  sha256: z.string(),
  replacesId: id.nullable(),
  /** Set on an acceptance certificate, which cannot be changed, replaced or withdrawn. */
  inspectionId: id.nullable(),
  uploadedBy: id,
  createdAt: z.string(),
});
export type Document = z.infer<typeof document>;

const optionalFormId = z
  .string()
  .transform((value) => value || null)
  .pipe(id.nullable())
  .nullish();

/** The fields beside the file in a document upload. */
export const newDocument = z.object({
  id: id.optional(),
  type: documentType,
  name: optionalText(limits.documentName),
  stageId: optionalFormId,
  replacesId: optionalFormId,
});
export type NewDocument = z.infer<typeof newDocument>;

export const documentChange = z
  .object({ type: documentType, name: text(1, limits.documentName), stageId: id.nullable() })
  .partial();
export type DocumentChange = z.infer<typeof documentChange>;
