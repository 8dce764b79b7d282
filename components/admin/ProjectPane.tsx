import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { projectStatus, type Project } from '@/domain/projects';
import type { Stage } from '@/domain/stages';
import { useProjectForm, useServerProject } from '@/hooks/admin/useProjectAdmin';
import { useScheduleForm, useServerStages } from '@/hooks/admin/useSchedule';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { optionsOf } from '../common/Chips';
import { Loaded } from '../common/Gates';
import { Screen } from '../common/Screen';
import { UnderlinedTabs } from '../common/Tabs';
import { ChoiceField } from '../form/ChoiceField';
import { FormPage } from '../form/FormPage';
import { Members } from './Members';
import type { PaneProps } from './panes';
import { ProjectFields } from './ProjectFields';
import { ScheduleFields, ScheduleTotals } from './ScheduleFields';
import { SaveAsTemplate } from './StageTemplates';

const parts = ['members', 'details', 'stages'] as const;

function Details({ project }: { project: Project }): ReactNode {
  const { t } = useText();
  const form = useProjectForm(project);
  const handingOver =
    useWatch({ control: form.control, name: 'status' }) === 'handed_over' && project.status !== 'handed_over';
  return (
    <FormPage
      form={form}
      submit={{ label: t(handingOver ? 'admin.handOver' : 'common.save') }}
      askFirst={handingOver ? { question: project.name, consequence: t('admin.handOverConsequence') } : undefined}
    >
      <ChoiceField
        form={form}
        name="status"
        label={t('common.status')}
        options={optionsOf(projectStatus.options, (status) => t(`projects.status.${status}`))}
      />
      <ProjectFields form={form} />
    </FormPage>
  );
}

function ScheduleForm({ project, stages }: { project: Project; stages: Stage[] }): ReactNode {
  const { t } = useText();
  const form = useScheduleForm(project, stages);
  return (
    <FormPage form={form} submit={{ label: t('common.save') }} summary={<ScheduleTotals form={form} />}>
      <ScheduleFields form={form} handedOver={project.status === 'handed_over'} />
      <SaveAsTemplate projectId={project.id} />
    </FormPage>
  );
}

function Schedule({ project }: { project: Project }): ReactNode {
  return (
    <Loaded from={useServerStages(project.id)}>
      {({ items }) => <ScheduleForm project={project} stages={items} />}
    </Loaded>
  );
}

export function ProjectPane({ id }: PaneProps): ReactNode {
  const { t } = useText();
  const reading = useServerProject(id);
  const [part, setPart] = useState<(typeof parts)[number]>('members');
  const open = (
    <Button small kind="soft" label={t('admin.openProject')} onPress={() => router.push(`/projects/${id}`)} />
  );
  return (
    <Screen title={reading.data?.name ?? t('admin.tab.projects')} subtitle={reading.data?.plotLabel} action={open}>
      <UnderlinedTabs
        label={t('admin.tab.projects')}
        options={optionsOf(parts, (each) => t(`admin.part.${each}`))}
        value={part}
        onChange={setPart}
      />
      {part === 'members' ? (
        <Members projectId={id} />
      ) : (
        <Loaded from={reading}>
          {(project) => (part === 'details' ? <Details project={project} /> : <Schedule project={project} />)}
        </Loaded>
      )}
    </Screen>
  );
}
