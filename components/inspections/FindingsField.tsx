import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { limits } from '@/domain/limits';
import type { Stage } from '@/domain/stages';
import type { DraftForm } from '@/hooks/forms/useDraftForm';
import { blankFinding, type DecisionValues } from '@/hooks/useInspection';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { ItemHeader } from '../form/ItemHeader';
import { PhotoField } from '../form/PhotoField';
import { TextField } from '../form/TextField';

interface Props {
  form: DraftForm<DecisionValues>;
  name: 'defects' | 'reservations';
  stage: Stage;
}

/** What the customer found. Each has its own text, place and photos, and becomes an issue of its own. */
export function FindingsField({ form, name, stage }: Props): ReactNode {
  const { t } = useText();
  const { fields, append, remove } = useFieldArray({ control: form.control, name });
  const removable = name === 'reservations' || fields.length > 1;
  return (
    <>
      {fields.map(({ id, checklistItemId }, index) => {
        const item = stage.checklist.find((each) => each.id === checklistItemId);
        return (
          <Card key={id}>
            <ItemHeader
              name={t(`inspections.finding.${name}.numbered`, { number: index + 1 })}
              index={index}
              count={fields.length}
              onRemove={removable ? () => remove(index) : undefined}
            />
            {item && <Pill icon="list" label={item.text} />}
            <TextField
              form={form}
              name={`${name}.${index}.text`}
              lines={3}
              label={t(`inspections.finding.${name}.text`)}
            />
            <TextField
              form={form}
              name={`${name}.${index}.place`}
              label={t('inspections.place')}
              placeholder={t('inspections.placeExample')}
            />
            <PhotoField form={form} name={`${name}.${index}.photos`} max={limits.issuePhotos} />
          </Card>
        );
      })}
      {fields.length < limits.findings && (
        <Button
          kind="soft"
          icon="add"
          label={t(`inspections.finding.${name}.add`)}
          onPress={() => append(blankFinding())}
        />
      )}
    </>
  );
}
