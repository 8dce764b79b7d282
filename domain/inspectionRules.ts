import type { Actor } from './accounts';
import type { Finding, Inspection, NewInspection } from './inspections';
import { raisedIssue } from './issueRules';
import type { Issue } from './issues';
import { limits } from './limits';
import type { Stage } from './stages';

/** The issues that a decision raises. A report that lists no defects raises one, from its comment and photos. */
function findingsOf(input: NewInspection): Finding[] {
  if (input.result === 'accepted') return input.reservations;
  return input.defects.length ? input.defects : [{ text: input.comment ?? '', photoIds: input.photoIds }];
}

/** A text as one line that fits a title. */
export function headline(text: string): string {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return letters.length > limits.name ? `${letters.slice(0, limits.name - 1).join('')}…` : letters.join('');
}

/** The records that a customer's decision on a stage creates. */
export function recordedDecision(
  stage: Stage,
  input: NewInspection,
  by: Actor,
  at: string,
  newId: () => string,
): { inspection: Inspection; issues: Issue[] } {
  const inspectionId = input.id ?? newId();
  const issues = findingsOf(input).map(({ id = newId(), text, photoIds, place, checklistItemId }) => ({
    ...raisedIssue(
      { id, title: headline(text), description: text, category: 'defect', stageId: stage.id, photoIds },
      stage.projectId,
      by,
      at,
    ),
    inspectionId,
    checklistItemId: checklistItemId ?? null,
    place: place ?? null,
    reservation: input.result === 'accepted',
  }));
  const inspection = {
    id: inspectionId,
    projectId: stage.projectId,
    stageId: stage.id,
    round: stage.history.filter((event) => event.inspectionId).length + 1,
    customerId: by.id,
    customerName: by.displayName,
    result: input.result,
    comment: input.comment ?? null,
    issueIds: issues.map((issue) => issue.id),
    photoIds: input.photoIds,
    createdAt: at,
  };
  return { inspection, issues };
}
