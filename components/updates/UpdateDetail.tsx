import type { ReactNode } from 'react';
import type { Update } from '@/domain/updates';
import { Card } from '../common/Card';
import { Page } from '../common/Screen';
import { Text } from '../common/Text';
import { PhotoStrip } from '../photos/PhotoStrip';
import { StageLink } from '../stages/StageLink';
import { AuthorLine } from './AuthorLine';

export function UpdateDetail({ update }: { update: Update }): ReactNode {
  return (
    <Page>
      <Card>
        <AuthorLine post={update} />
        <Text selectable>{update.text}</Text>
        <StageLink stageId={update.stageId} />
      </Card>
      <PhotoStrip all ids={update.photoIds} columns={update.photoIds.length > 3 ? 2 : 1} />
    </Page>
  );
}
