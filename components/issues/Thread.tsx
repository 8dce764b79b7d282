import type { ReactNode } from 'react';
import type { Issue } from '@/domain/issues';
import { limits } from '@/domain/limits';
import { useReplyForm } from '@/hooks/useIssueForms';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Card, Section } from '../common/Card';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { FormFailure } from '../form/FormPage';
import { PhotoField } from '../form/PhotoField';
import { TextField } from '../form/TextField';
import { PhotoStrip } from '../photos/PhotoStrip';
import { AuthorLine } from '../updates/AuthorLine';

function ReplyForm({ issue }: { issue: Issue }): ReactNode {
  const { t } = useText();
  const form = useReplyForm(issue);
  const closed = issue.status === 'closed';
  return (
    <>
      {closed && <Notice tone="neutral" icon="lock-closed" text={t('problems.issue_closed')} />}
      {/* A reply that came too late stays on show, so that its text can be copied. */}
      {(!closed || form.restored || form.getValues('text') !== '') && (
        <Card>
          <TextField form={form} name="text" lines={2} label={t('issues.reply')} />
          <PhotoField form={form} name="photos" max={limits.issuePhotos} />
          <FormFailure form={form} />
          <Button icon="send" label={t('issues.sendReply')} disabled={closed} busy={form.busy} onPress={form.submit} />
        </Card>
      )}
    </>
  );
}

export function Thread({ issue }: { issue: Issue }): ReactNode {
  const { t } = useText();
  const messages = useRecords('message', { parentId: issue.id });
  return (
    <Section title={t('issues.thread')}>
      {messages?.map((message) => (
        <Card key={message.id}>
          <AuthorLine post={message} />
          {message.text ? <Text selectable>{message.text}</Text> : null}
          <PhotoStrip ids={message.photoIds} />
        </Card>
      ))}
      <ReplyForm issue={issue} />
    </Section>
  );
}
