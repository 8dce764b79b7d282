import { randomUUID } from 'node:crypto';
import { insertDocument } from '../documents/sql';
import type { Service } from '../service';
import { lockProject, transact } from '../writes/write';
import { drawCertificate, inBoth } from './draw';
import { undrawnSnapshot } from './snapshot';

/** The job that draws an acceptance's certificate and files it with the project. Running it again does no harm. */
export async function issueCertificate(service: Service, inspectionId: string): Promise<void> {
  const undrawn = await undrawnSnapshot(service.db, inspectionId);
  if (!undrawn) return;
  const { stage, acceptance } = undrawn.snapshot;
  const pdf = drawCertificate(undrawn.snapshot, (photoId) =>
    service.media.pathOf(undrawn.fileKeys[photoId], 'thumbnail'),
  );
  const file = await service.media.save(randomUUID(), 'file', pdf);
  const customer = { id: acceptance.customerId, role: 'customer', displayName: acceptance.customerName } as const;
  const name = inBoth('name', { order: stage.order }, ' - ');
  await transact(service, async (write) =>
    insertDocument(
      await lockProject(write, stage.projectId, customer),
      { type: 'other', name, stageId: stage.id, inspectionId },
      { ...file, mime: 'application/pdf', hasThumbnail: false },
    ),
  );
}
