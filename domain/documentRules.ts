import type { Document, DocumentMime } from './documents';
import { problem, type Problem } from './problem';

/** How much of a file `mimeOf` needs: a PDF's header may start anywhere in its first kilobyte. */
export const SIGNATURE_BYTES = 1032;

export function mimeOf(head: Uint8Array): DocumentMime | null {
  const start = String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));
  if (start.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (start.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  // A ZIP archive, a program or a web page can hold a PDF's header near its start without being one.
  return /%PDF-\d\.\d/.test(start) && !/^(PK\x03\x04|MZ|\s*<)/.test(start) ? 'application/pdf' : null;
}

export function whyNotChangeDocument(document: Document): Problem<'certificate_fixed'> | null {
  return document.inspectionId ? problem('certificate_fixed') : null;
}

/** The documents that nothing has replaced. */
export function currentRevisions<D extends Document>(documents: D[]): D[] {
  const replaced = new Set(documents.map((document) => document.replacesId));
  return documents.filter((document) => !replaced.has(document.id));
}

/** Every revision of a document, the current one first. */
export function revisionsOf<D extends Document>(document: D, documents: D[]): D[] {
  const newer = (than: D): D[] =>
    documents.filter((each) => each.replacesId === than.id).flatMap((each) => [...newer(each), each]);
  const older = (than: D): D[] =>
    documents.filter((each) => each.id === than.replacesId).flatMap((each) => [each, ...older(each)]);
  return [...newer(document), document, ...older(document)];
}
