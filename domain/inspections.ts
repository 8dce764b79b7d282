import { z } from 'zod';
import { id, optionalText, photoIds, text, textLength } from './fields';
import { limits } from './limits';
import { flag, problem } from './problem';

const result = z.enum(['accepted', 'rejected']);

export const inspection = z.object({
  id,
  projectId: id,
  stageId: id,
  /** Counts from 1 within the stage. */
  round: z.number(),
  customerId: id,
  customerName: z.string(),
  result,
  /** The signature note of an acceptance, or the comment of a defect report. */
  comment: z.string().nullable(),
  /** The defects of a rejection, or the reservations of an acceptance. */
  issueIds: z.array(id),
  photoIds: z.array(id),
  createdAt: z.string(),
});
export type Inspection = z.infer<typeof inspection>;

/** Something that the customer found. It becomes a linked issue with this `id`. */
const reservation = z.object({
  id: id.optional(),
  text: text(limits.issueTitleMin, limits.text),
  place: optionalText(limits.place),
  checklistItemId: id.nullish(),
  photoIds: photoIds(limits.issuePhotos),
});
export const defect = reservation.extend({ text: text(limits.defectTextMin, limits.text) });
export type Finding = z.infer<typeof defect>;

export const newInspection = z
  .object({
    id: id.optional(),
    result,
    stageVersion: z.int32(),
    comment: optionalText(limits.text),
    photoIds: photoIds(limits.issuePhotos),
    defects: z.array(defect).max(limits.findings).default([]),
    reservations: z.array(reservation).max(limits.findings).default([]),
  })
  .superRefine((input, context) => {
    if (input.result === 'accepted') {
      if (input.defects.length) flag(context, problem('defects_on_acceptance'), ['defects']);
    } else if (input.reservations.length) {
      flag(context, problem('reservations_on_rejection'), ['reservations']);
    } else if (!input.defects.length && textLength(input.comment ?? '') < limits.defectTextMin) {
      flag(context, problem('too_short', { min: limits.defectTextMin }), ['comment']);
    }
  });
export type NewInspection = z.infer<typeof newInspection>;
