import { useState, type ReactNode } from 'react';
import type { StageTemplate } from '@/domain/stageTemplates';
import { useSavedTemplates, useTemplateForm } from '@/hooks/admin/useSchedule';
import { useText } from '@/hooks/useText';
import { standardStages } from '@/locales/templates/stages';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ConfirmButton, RemoveButton, Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { FormFailure } from '../form/FormPage';
import { TextField } from '../form/TextField';

const standard = [standardStages('th'), standardStages('en')];

export function TemplateChooser({ onChoose }: { onChoose: (template: StageTemplate) => void }): ReactNode {
  const { t } = useText();
  const { saved, remove } = useSavedTemplates();
  return (
    <Card>
      <Text role="heading" bold>
        {t('admin.templates')}
      </Text>
      {[...standard, ...saved].map((template) => {
        const { id, name } = template;
        return (
          <Row key={id} role="group" aria-label={name}>
            <Text grow>{name}</Text>
            {saved.includes(template) && (
              <RemoveButton name={name} consequence={t('admin.removeTemplateConsequence')} onPress={() => remove(id)} />
            )}
            <ConfirmButton
              small
              kind="soft"
              label={t('admin.useTemplate')}
              question={name}
              consequence={t('admin.useTemplateConsequence')}
              onPress={() => onChoose(template)}
            />
          </Row>
        );
      })}
    </Card>
  );
}

export function SaveAsTemplate({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const form = useTemplateForm(projectId, () => setOpen(false));
  return (
    <>
      <Button kind="plain" icon="bookmark-outline" label={t('admin.saveTemplate')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={t('admin.saveTemplate')}
          onClose={() => setOpen(false)}
          confirm={{ label: t('common.save'), busy: form.busy, onPress: form.submit }}
        >
          <TextField last form={form} name="name" label={t('admin.templateName')} hint={t('admin.templateHint')} />
          <FormFailure form={form} />
        </Sheet>
      )}
    </>
  );
}
