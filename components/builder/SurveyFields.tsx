import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { limits } from '@/domain/limits';
import { blankWording, type SurveyValues } from '@/hooks/admin/useSurveyAdmin';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { useText } from '@/hooks/useText';
import { ProjectPicker, type PickedProject } from '../admin/ProjectPicker';
import { languages } from '../auth/LanguageChips';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SideBySide } from '../common/Layout';
import { ChoiceField, SwitchField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';
import { QuestionEditor } from './QuestionEditor';

export function SurveyFields({ form }: { form: AppForm<SurveyValues> }): ReactNode {
  const { t } = useText();
  const { control } = form;
  const [bilingual, locale, projectName] = useWatch({
    control,
    name: ['bilingual', 'translation.locale', 'projectName'],
  });
  const second = bilingual ? languages.find(({ value }) => value === locale)?.label : undefined;
  const questions = useFieldArray({ control, name: 'questions' });
  const translations = useFieldArray({ control, name: 'translation.questions' });
  const count = questions.fields.length;

  function add(): void {
    translations.append(blankWording, { shouldFocus: false });
    questions.append({ ...blankWording, kind: 'rating' });
  }

  function setAudience(project: PickedProject): void {
    form.setValue('projectId', project?.id ?? null);
    form.setValue('projectName', project?.name ?? null);
  }

  return (
    <>
      <Card>
        <TextField form={form} name="title" label={t('builder.title')} />
        <ProjectPicker
          label={t('builder.audience')}
          allLabel={t('builder.everyCustomer')}
          name={projectName}
          onChange={setAudience}
        />
        <SideBySide>
          <DateField
            withTime
            optional
            form={form}
            name="opensAt"
            label={t('builder.opensAt')}
            hint={t('builder.opensAtHint')}
          />
          <DateField
            withTime
            optional
            form={form}
            name="closesAt"
            label={t('builder.closesAt')}
            hint={t('builder.closesAtHint')}
          />
        </SideBySide>
        <SwitchField form={form} name="bilingual" label={t('builder.bilingual')} hint={t('builder.bilingualHint')} />
        {bilingual && (
          <ChoiceField form={form} name="translation.locale" label={t('builder.secondLanguage')} options={languages} />
        )}
        {bilingual && <TextField form={form} name="translation.title" label={`${t('builder.title')} (${second})`} />}
      </Card>
      {questions.fields.map(({ id }, index) => (
        <QuestionEditor
          key={id}
          form={form}
          second={second}
          index={index}
          count={count}
          onMove={(to) => [questions, translations].forEach(({ move }) => move(index, to))}
          onRemove={count > 1 ? () => [questions, translations].forEach(({ remove }) => remove(index)) : undefined}
        />
      ))}
      {count < limits.questions && <Button kind="soft" icon="add" label={t('builder.addQuestion')} onPress={add} />}
    </>
  );
}
