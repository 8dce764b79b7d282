import { mimeOf, whyNotChangeDocument } from '@/domain/documentRules';
import { documentChange, newDocument, type Document } from '@/domain/documents';
import type { Call } from '../access/viewer';
import { bodyOf, parse } from '../http/input';
import { enforce, Refusal } from '../http/refusal';
import { thumbnailOf } from '../media/images';
import type { Upload } from '../media/upload';
import { notifyMembers } from '../notifications/notify';
import { writeProject } from '../writes/write';
import { documents, insertDocument } from './sql';

const named = documentChange.pick({ name: true }).required();

export async function storeDocument(call: Call, projectId: string, upload: Upload): Promise<Document> {
  const { media } = call.service;
  const input = bodyOf(call, newDocument);
  const { name } = parse(named, { name: input.name ?? upload.fileName }, call.viewer.locale);
  const mime = mimeOf(upload.head);
  if (!mime) throw new Refusal('wrong_file_type', { field: 'file' });

  // A scan too large or too odd to shrink is still a good document. It only goes without a thumbnail.
  const thumbnail =
    mime !== 'application/pdf' && (await thumbnailOf(media.pathOf(upload.key, 'file')).catch(() => null));
  if (thumbnail) await media.save(upload.key, 'thumbnail', [thumbnail]);

  return writeProject(call, projectId, async (write) => {
    if (input.replacesId) {
      const replaced = await documents.byId(write.db, input.replacesId);
      if (replaced?.projectId !== projectId) throw new Refusal('unknown_document', { field: 'replacesId' });
      enforce(whyNotChangeDocument(replaced));
    }
    const document = await insertDocument(
      write,
      { ...input, name },
      { ...upload, mime, hasThumbnail: Boolean(thumbnail) },
    );
    upload.keep();
    await notifyMembers(write, 'all', {
      kind: 'document',
      targetId: document.id,
      words: (t) => ({ title: t(input.replacesId ? 'notices.revision' : 'notices.document'), body: name }),
    });
    return document;
  });
}
