import type { ReactNode } from 'react';
import type { Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { Avatar } from '../common/Avatar';
import { Column, Row } from '../common/Layout';
import { PendingTag } from '../common/PendingTag';
import { Text } from '../common/Text';

export function AuthorLine({ post }: { post: Local<'update'> | Local<'message'> }): ReactNode {
  const { t, instant } = useText();
  return (
    <Row gap="m">
      <Avatar name={post.authorName} role={post.authorRole} size={36} />
      <Column grow gap="none">
        <Row>
          <Text size="small" bold grow numberOfLines={1}>
            {post.authorName}
          </Text>
          <PendingTag of={post} />
        </Row>
        <Text size="caption" muted>
          {dotted(t(`common.role.${post.authorRole}`), instant(post.createdAt))}
        </Text>
      </Column>
    </Row>
  );
}
