import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { surveyTemplate } from '@/domain/surveys';
import { useText } from '@/hooks/useText';
import { surveyTemplates } from '@/locales/templates/surveys';
import type { PaneProps } from '../admin/panes';
import { ProjectPicker, type PickedProject } from '../admin/ProjectPicker';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SideBySide } from '../common/Layout';
import { Page, Screen } from '../common/Screen';
import { DateInput } from '../form/DateField';
import { Field } from '../form/Field';
import { AutomationCard } from './AutomationCard';
import { Results } from './Results';

/** A survey template: when it is sent by itself, and the pooled results of every survey sent from it. */
export function TemplatePane({ id }: PaneProps): ReactNode {
  const { t } = useText();
  const template = surveyTemplate.parse(id);
  const [project, setProject] = useState<PickedProject>(null);
  const [period, setPeriod] = useState<{ from?: string; to?: string }>({});
  const use = (
    <Button
      small
      kind="soft"
      label={t('results.useTemplate')}
      onPress={() => router.push(`/survey-builder?template=${template}`)}
    />
  );
  return (
    <Screen title={t(`results.template.${template}`)} action={use}>
      <Page>
        <AutomationCard template={template} />
        <Card>
          <ProjectPicker
            label={t('results.project')}
            allLabel={t('results.allProjects')}
            name={project?.name}
            onChange={setProject}
          />
          <SideBySide>
            {(['from', 'to'] as const).map((end) => (
              <Field key={end} label={t(`results.${end}`)}>
                <DateInput
                  optional
                  label={t(`results.${end}`)}
                  value={period[end]}
                  onChange={(day) => setPeriod({ ...period, [end]: day ?? undefined })}
                />
              </Field>
            ))}
          </SideBySide>
        </Card>
        <Results
          scope={{ template, filter: { ...period, projectId: project?.id } }}
          survey={surveyTemplates[template]}
        />
      </Page>
    </Screen>
  );
}
