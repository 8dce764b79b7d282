import { isUnresolved } from '@/domain/issueRules';
import type { Issue } from '@/domain/issues';
import { translators, type TextParams } from '@/locales';
import type { papers } from '@/locales/en/papers';
import { formatBaht } from '@/utils/amounts';
import { formatInstant } from '@/utils/dates';
import { Paper } from './paper';
import type { Snapshot } from './snapshot';

export function inBoth(key: keyof typeof papers.certificate, params?: TextParams, separator = ' / '): string {
  return [translators.th, translators.en].map((t) => t(`papers.certificate.${key}`, params)).join(separator);
}

const when = (instant: string): string => `${formatInstant(instant, 'th')} / ${formatInstant(instant, 'en')}`;
const line = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

export function drawCertificate(snapshot: Snapshot, photoPath: (photoId: string) => string): NodeJS.ReadableStream {
  const { company, house, stage, acceptance, earlierRounds, reservations, sitePhotoIds } = snapshot;
  const paper = new Paper(inBoth('name', { order: stage.order }), new Date(acceptance.createdAt));
  const finding = (issue: Issue, notes: string[], laterPhotoIds: string[] = []): void =>
    paper.entry(
      'bullet',
      line(issue.place, issue.description),
      notes,
      [...issue.photoIds, ...laterPhotoIds].map(photoPath),
    );

  paper.text(company, { size: 12, bold: true, colour: 'quiet' });
  paper.text(inBoth('title'), { size: 20, bold: true, colour: 'heading' });
  paper.rule();
  paper.fact(inBoth('house'), line(house.name, house.plotLabel));
  paper.fact(inBoth('stage'), `${stage.order}. ${stage.title}`);
  paper.fact(inBoth('amount'), `${formatBaht(stage.amount)} (${stage.weightPercent}%)`);
  paper.fact(inBoth('acceptedBy'), acceptance.customerName);
  paper.fact(inBoth('acceptedAt'), when(acceptance.createdAt));

  if (acceptance.comment) {
    paper.heading(inBoth('note'));
    paper.text(acceptance.comment);
  }

  if (reservations.length) paper.heading(inBoth('reservations'));
  reservations.forEach((reservation) => finding(reservation, []));

  if (stage.checklist.length) paper.heading(inBoth('checklist'));
  for (const item of stage.checklist) {
    paper.entry(
      'tick',
      item.text,
      [line(item.doneByName, item.doneAt && when(item.doneAt))],
      item.photoIds.map(photoPath),
    );
  }

  if (earlierRounds.length) paper.heading(inBoth('rounds'));
  for (const { round, customerName, createdAt, comment, defects } of earlierRounds) {
    paper.text(line(inBoth('round', { round }), customerName, when(createdAt)), { size: 10, bold: true });
    if (comment && comment !== defects.at(0)?.description) paper.text(comment);
    for (const defect of defects) {
      const fix = isUnresolved(defect) ? undefined : defect.timeline.findLast((event) => event.status === 'resolved');
      const outcome = fix ? line(inBoth('fixed'), fix.byName, when(fix.at)) : inBoth('unfixed');
      finding(defect, fix?.note ? [outcome, fix.note] : [outcome], fix?.photoIds);
    }
  }

  if (sitePhotoIds.length) paper.heading(inBoth('photos'));
  paper.photos(sitePhotoIds.map(photoPath));
  return paper.finish(`${inBoth('footer')}\n${acceptance.id}`);
}
