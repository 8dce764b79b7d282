import type { ReactNode } from 'react';
import { useFieldArray, type FieldValues, type Path } from 'react-hook-form';
import { documentType, type Document } from '@/domain/documents';
import { limits } from '@/domain/limits';
import { useDocumentForm, useFilePicker, useUploadForm, type DocumentValues } from '@/hooks/documents/useDocumentForms';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { useText } from '@/hooks/useText';
import { formatSize } from '@/utils/amounts';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { optionsOf } from '../common/Chips';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { ChoiceField } from '../form/ChoiceField';
import { FormPage } from '../form/FormPage';
import { ItemHeader } from '../form/ItemHeader';
import { StageField } from '../form/StageField';
import { TextField } from '../form/TextField';

interface FieldsProps<Values extends FieldValues> {
  form: AppForm<Values>;
  projectId: string;
  pathOf: (field: keyof DocumentValues) => Path<Values>;
}

function DocumentFields<Values extends FieldValues>({ form, projectId, pathOf }: FieldsProps<Values>): ReactNode {
  const { t } = useText();
  return (
    <>
      <TextField form={form} name={pathOf('name')} label={t('documents.name')} />
      <ChoiceField
        form={form}
        name={pathOf('type')}
        label={t('common.type')}
        options={optionsOf(documentType.options, (type) => t(`documents.type.${type}`))}
      />
      <StageField form={form} name={pathOf('stageId')} projectId={projectId} />
    </>
  );
}

/** Uploads several documents or, given one that it `replaces`, a new revision of that. */
export function UploadForm({ projectId, replaces }: { projectId: string; replaces?: Document }): ReactNode {
  const { t } = useText();
  const form = useUploadForm(projectId, replaces?.id);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'documents' });
  const picker = useFilePicker(!replaces, (file, name) => {
    const { type = 'other', stageId = null } = replaces ?? form.getValues('documents').at(-1) ?? {};
    append({ file, name: replaces?.name ?? name, type, stageId }, { shouldFocus: false });
  });
  return (
    <FormPage
      form={form}
      submit={{ icon: 'cloud-upload-outline', label: t('documents.upload'), disabled: !fields.length }}
    >
      {replaces && <Notice tone="primary" text={t('documents.willReplace', { name: replaces.name })} />}
      {fields.map(({ id, file }, index) => (
        <Card key={id}>
          <ItemHeader
            name={t('documents.numbered', { number: index + 1, size: formatSize(file.sizeBytes) })}
            index={index}
            count={fields.length}
            onRemove={() => remove(index)}
          />
          <DocumentFields
            form={form}
            projectId={projectId}
            pathOf={(field) => `documents.${index}.${field}` as const}
          />
        </Card>
      ))}
      {picker.refusals.map((refusal, index) => (
        <Notice key={index} tone="danger" text={refusal} />
      ))}
      {!(replaces && fields.length) && (
        <Button kind="soft" icon="attach" label={t('documents.chooseFiles')} busy={picker.busy} onPress={picker.pick} />
      )}
      <Text size="caption" muted center>
        {t('documents.limits', { max: limits.fileMegabytes })}
      </Text>
    </FormPage>
  );
}

export function DocumentForm({ document }: { document: Document }): ReactNode {
  const { t } = useText();
  const form = useDocumentForm(document);
  return (
    <FormPage form={form} submit={{ label: t('common.save') }}>
      <DocumentFields form={form} projectId={document.projectId} pathOf={(field) => field} />
    </FormPage>
  );
}
