import type { ComponentType, ReactNode } from 'react';
import { FollowUpsPane } from '../results/FollowUpsPane';
import { SurveyPane } from '../results/SurveyPane';
import { TemplatePane } from '../results/TemplatePane';
import { NewProjectPane } from './NewProjectPane';
import type { Pane, PaneProps } from './panes';
import { NewPersonPane, PersonPane } from './PersonPanes';
import { ProjectPane } from './ProjectPane';

const views: Record<Pane['kind'], ComponentType<PaneProps>> = {
  newPerson: NewPersonPane,
  person: PersonPane,
  newProject: NewProjectPane,
  project: ProjectPane,
  survey: SurveyPane,
  template: TemplatePane,
  followUps: FollowUpsPane,
};

export function AdminPane({ kind, id = '', show }: Pane & Pick<PaneProps, 'show'>): ReactNode {
  const View = views[kind];
  return <View key={id} id={id} show={show} />;
}
