import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { mimeOf } from '@/domain/documentRules';
import { newPhoto, photoCategory, type Photo } from '@/domain/photos';
import { reachProject, visibleRecord } from '../access/projects';
import { route, type Call } from '../access/viewer';
import { bodyOf, queryOf } from '../http/input';
import { projectList } from '../http/lists';
import { Refusal } from '../http/refusal';
import { created, openRoute, type Route } from '../http/route';
import { decodePhotoInTurn } from '../media/images';
import { fileRoute } from '../media/send';
import { withUpload, type Upload } from '../media/upload';
import { writeOnce } from '../writes/write';
import { insertPhoto, photos } from './sql';

const albumQuery = z.object({ category: photoCategory.optional() });
const storedPhoto = visibleRecord<{ key: string }>(photos, 'file_key as key');
const listAll = projectList(photos);
const listCategory = projectList(photos, 'category = $4', 1);

async function storePhoto(call: Call, projectId: string, { key, head, keep }: Upload): Promise<Photo> {
  const { media } = call.service;
  const { id = randomUUID(), category, takenAt } = bodyOf(call, newPhoto);
  if (!mimeOf(head)?.startsWith('image/')) throw new Refusal('not_a_photo', { field: 'file' });
  const { picture, thumbnail, ...decoded } = await decodePhotoInTurn(media.pathOf(key, 'upload'));
  await Promise.all([media.save(key, 'file', [picture]), media.save(key, 'thumbnail', [thumbnail])]);
  return writeOnce(call, async ({ db, now }) => {
    const uploaded = { ...decoded, id, projectId, category, uploadedBy: call.viewer.id };
    const row = await insertPhoto(db, { ...uploaded, takenAt: takenAt ?? decoded.takenAt ?? now }, key);
    if (!row) throw new Refusal('already_exists', { field: 'id' });
    const { fileKey, ...photo } = row;
    if (fileKey === key) keep();
    return photo;
  });
}

export const photoRoutes: Route[] = [
  fileRoute('/photos/:id/thumb', async (call) => ({ ...(await storedPhoto(call)), variant: 'thumbnail' })),
  fileRoute('/photos/:id', async (call) => ({ ...(await storedPhoto(call)), variant: 'file' })),

  openRoute('get', '/projects/:id/photos', (call) => {
    const { category } = queryOf(call, albumQuery);
    return category ? listCategory(call, category) : listAll(call);
  }),

  route('post', '/projects/:id/photos', async (call) => {
    const projectId = await reachProject(call);
    return created(
      call,
      withUpload(call, 'upload', (upload) => storePhoto(call, projectId, upload)),
    );
  }),
];
