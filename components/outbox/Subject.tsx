import type { ReactNode } from 'react';
import type { Command } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { Text } from '../common/Text';

/** Names the stage, checklist item, issue, appointment or document that a command changes. */
export function Subject({ command }: { command: Command }): ReactNode {
  const { t, stageName, instant } = useText();
  const stage = useRecord('stage', command.targetId);
  const issue = useRecord('issue', command.targetId);
  const appointment = useRecord('appointment', command.targetId);
  const document = useRecord('document', command.targetId);
  const subject = dotted(
    stage && stageName(stage),
    command.type === 'tickItem' && stage?.checklist.find(({ id }) => id === command.itemId)?.text,
    command.type !== 'raiseIssue' && issue?.title,
    command.type === 'moveIssue' && t(`issues.status.${command.body.status}`),
    appointment && instant(appointment.startAt),
    command.type === 'moveAppointment' && t(`appointments.status.${command.body.status}`),
    command.type === 'withdrawDocument' && document?.name,
  );
  return subject ? (
    <Text size="small" bold>
      {subject}
    </Text>
  ) : null;
}
