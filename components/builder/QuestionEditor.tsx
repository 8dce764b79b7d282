import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { limits } from '@/domain/limits';
import { questionKind } from '@/domain/surveys';
import type { SurveyValues } from '@/hooks/admin/useSurveyAdmin';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { optionsOf } from '../common/Chips';
import { ChoiceField } from '../form/ChoiceField';
import { ItemHeader, type Placed } from '../form/ItemHeader';
import { LinesField } from '../form/LinesField';
import { TextField } from '../form/TextField';

interface Props extends Placed {
  form: AppForm<SurveyValues>;
  /** The second language's name, if the survey has one. */
  second?: string;
}

export function QuestionEditor({ form, second, ...placed }: Props): ReactNode {
  const { t } = useText();
  const at = `questions.${placed.index}` as const;
  const translatedOptions = `translation.${at}.options` as const;
  const isChoice = useWatch({ control: form.control, name: `${at}.kind` }) === 'choice';
  return (
    <Card>
      <ItemHeader {...placed} name={t('builder.numbered', { number: placed.index + 1 })} />
      <ChoiceField
        form={form}
        name={`${at}.kind`}
        label={t('builder.kindField')}
        options={optionsOf(questionKind.options, (kind) => t(`builder.kind.${kind}`))}
      />
      <TextField form={form} name={`${at}.prompt`} lines={2} label={t('builder.prompt')} />
      {isChoice && (
        <LinesField
          form={form}
          name={`${at}.options`}
          label={t('builder.options')}
          adding={{ label: t('builder.addOption'), max: limits.options }}
          onResize={(resize) => form.setValue(translatedOptions, resize(form.getValues(translatedOptions)))}
        />
      )}
      {second ? (
        <TextField
          form={form}
          name={`translation.${at}.prompt`}
          lines={2}
          label={`${t('builder.prompt')} (${second})`}
        />
      ) : null}
      {second && isChoice ? (
        <LinesField form={form} name={translatedOptions} label={`${t('builder.options')} (${second})`} />
      ) : null}
    </Card>
  );
}
