import type { ReactNode } from 'react';
import { RouteRecord } from '@/components/common/Gates';
import { ProjectHome } from '@/components/projects/ProjectHome';

export default function Project(): ReactNode {
  return <RouteRecord kind="project">{(project) => <ProjectHome project={project} />}</RouteRecord>;
}
