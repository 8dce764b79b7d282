import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { mimeOf } from '@/domain/documentRules';
import { newPhoto, photoCategory, type Photo } from '@/domain/photos';
import { reachProject, reachProjectOf } from '../access/projects';
import { route, type Call } from '../access/viewer';
import { bodyOf, idOf, queryOf } from '../http/input';
import { projectList } from '../http/lists';
import { Refusal } from '../http/refusal';
import { created, openRoute, type Route } from '../http/route';
import { decodePhoto } from '../media/images';
import { sendMedia } from '../media/send';
import type { Variant } from '../media/store';
import { withUpload, type Upload } from '../media/upload';
import { writeOnce } from '../writes/write';
import { insertPhoto, photoFileKey, photos } from './sql';

const albumQuery = z.object({ category: photoCategory.optional() });
const listAll = projectList(photos);
const listCategory = projectList(photos, 'category = $4', 1);

async function storePhoto(call: Call, projectId: string, { key, head, keep }: Upload): Promise<Photo> {
  const { media } = call.service;
  const { id = randomUUID(), category, takenAt } = bodyOf(call, newPhoto);
  if (!mimeOf(head)?.startsWith('image/')) throw new Refusal('not_a_photo', { field: 'file' });
  const { picture, thumbnail, ...decoded } = await decodePhoto(media.pathOf(key, 'upload'));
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

async function sendPhoto(call: Call, variant: Variant): Promise<void> {
  await reachProjectOf(call, photos);
  await sendMedia(call, await photoFileKey(call.service.db, idOf(call)), variant);
}

export const photoRoutes: Route[] = [
  route('get', '/photos/:id/thumb', (call) => sendPhoto(call, 'thumbnail')),
  route('get', '/photos/:id', (call) => sendPhoto(call, 'file')),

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
