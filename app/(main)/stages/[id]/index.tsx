import type { ReactNode } from 'react';
import { RouteRecord } from '@/components/common/Gates';
import { StageDetail } from '@/components/stages/StageDetail';

export default function Stage(): ReactNode {
  return <RouteRecord kind="stage">{(stage) => <StageDetail stage={stage} />}</RouteRecord>;
}
