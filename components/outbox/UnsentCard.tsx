import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDraft } from '@/hooks/forms/useDraftForm';
import { refusalText, useUnsentActions, type OutboxItem } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { PendingTag } from '../common/PendingTag';
import { ConfirmButton } from '../common/Sheet';
import { Text } from '../common/Text';
import { PhotoStrip } from '../photos/PhotoStrip';
import { formOf, wordsOf } from './describe';
import { Subject } from './Subject';

const compact = { small: true, grow: 1, kind: 'soft' } as const;

export function UnsentCard({ item: { id, command, refusal, queuedAt } }: { item: OutboxItem }): ReactNode {
  const wording = useText();
  const { t, instant } = wording;
  const { cancel, retry, discard } = useUnsentActions(id);
  const project = useRecord('project', command.projectId);
  const removed = command.projectId && project === null && refusal?.code === 'not_found';
  const [draft] = useDraft(id);
  const [words, form] = [wordsOf(command), draft !== undefined && project && formOf(command, id)];
  return (
    <Card>
      <ListRow
        title={t(`outbox.command.${command.type}`)}
        detail={dotted(project?.name, instant(queuedAt))}
        trailing={!refusal && <PendingTag of={{ pending: id }} />}
      />
      <Subject command={command} />
      {words ? <Text selectable>{words}</Text> : null}
      <PhotoStrip still ids={command.photos?.map((photo) => photo.id) ?? []} />
      {refusal ? (
        <>
          <Notice tone="danger" text={removed ? t('outbox.notAMember') : refusalText(refusal, wording)} />
          <Row wrap>
            <ConfirmButton
              {...compact}
              tone="danger"
              label={t('common.discard')}
              question={t('outbox.discardQuestion')}
              consequence={t('common.discardHint')}
              onPress={discard}
            />
            <Button {...compact} label={t('outbox.sendAgain')} onPress={retry} />
            {form ? (
              <Button {...compact} kind="solid" label={t('common.edit')} onPress={() => router.push(form)} />
            ) : null}
          </Row>
        </>
      ) : (
        <Button {...compact} tone="neutral" label={t('outbox.stop')} onPress={cancel} />
      )}
    </Card>
  );
}
