import { whyNotChangeDocument } from '@/domain/documentRules';
import { documentChange, type Document } from '@/domain/documents';
import { safeFileName } from '@/utils/fileNames';
import { reachProject, reachProjectOf, visibleRecord } from '../access/projects';
import { route, type Call } from '../access/viewer';
import { bodyOf, idOf } from '../http/input';
import { projectList } from '../http/lists';
import { enforce, found } from '../http/refusal';
import { created, openRoute, type Route } from '../http/route';
import { fileRoute } from '../media/send';
import { withUpload } from '../media/upload';
import { blankNotices } from '../notifications/sql';
import { membersOf } from '../projects/sql';
import { writeProject, type ProjectWrite } from '../writes/write';
import { documents, updateDocument, withdrawDocument } from './sql';
import { storeDocument } from './upload';

const storedDocument = visibleRecord<Document & { key: string }>(
  documents,
  `${documents.columns}, file_key as key`,
  documents.shown,
);

async function writeDocument<T>(call: Call, work: (write: ProjectWrite, document: Document) => Promise<T>): Promise<T> {
  return writeProject(call, await reachProjectOf(call, documents, 'manageDocuments'), async (write) => {
    const document = found(await documents.byId(write.db, idOf(call)));
    enforce(whyNotChangeDocument(document));
    return work(write, document);
  });
}

export const documentRoutes: Route[] = [
  fileRoute('/documents/:id/file', async (call) => {
    const { key, name, mime, sha256 } = await storedDocument(call);
    call.res.attachment(safeFileName(name, mime));
    // The app keeps its own copy, which a withdrawal removes. One in an HTTP cache would stay.
    const headers = { 'Content-Type': mime, ETag: `"${sha256}"`, 'Cache-Control': 'private, no-store' };
    return { key, variant: 'file', headers };
  }),

  fileRoute('/documents/:id/thumb', async (call) => {
    const { key, thumbUrl } = await storedDocument(call);
    found(thumbUrl);
    return { key, variant: 'thumbnail' };
  }),

  openRoute('get', '/projects/:id/documents', projectList(documents)),

  route('post', '/projects/:id/documents', async (call) => {
    const projectId = await reachProject(call, 'manageDocuments');
    return created(
      call,
      withUpload(call, 'file', (upload) => storeDocument(call, projectId, upload)),
    );
  }),

  route('patch', '/documents/:id', (call) =>
    writeDocument(call, (write, document) => updateDocument(write, { ...document, ...bodyOf(call, documentChange) })),
  ),

  route('delete', '/documents/:id', (call) =>
    writeDocument(call, async (write, document) => {
      await withdrawDocument(write, document);
      // A file sent to the wrong house can give away another family's business by its name alone.
      const readers = (await membersOf(write.db, write.project.id)).map((member) => member.userId);
      await blankNotices(write.db, readers, document.id, write.project.name);
    }),
  ),
];
