import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './Field';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & { projectId: string };

export function StageField<Values extends FieldValues>({ projectId, ...field }: Props<Values>): ReactNode {
  const { t, stageName } = useText();
  const stages = useRecords('stage', { projectId }) ?? [];
  const options = [
    { value: null, label: t('stages.none') },
    ...stages.map((stage) => ({ value: stage.id, label: stageName(stage) })),
  ];
  return <ChoiceField {...field} inSheet label={t('stages.field')} options={options} />;
}
