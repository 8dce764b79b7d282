import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import type { DetailValues } from '@/hooks/admin/useProjectAdmin';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { useText } from '@/hooks/useText';
import { SideBySide } from '../common/Layout';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';

export function ProjectFields<Values extends DetailValues>({ form }: { form: AppForm<Values> }): ReactNode {
  const { t } = useText();
  const path = (name: keyof DetailValues): Path<Values> => name as Path<Values>;
  return (
    <>
      <TextField form={form} name={path('name')} label={t('admin.projectName')} />
      <SideBySide>
        <TextField form={form} name={path('plotLabel')} label={t('admin.plot')} />
        <TextField form={form} name={path('houseModel')} label={t('admin.houseModel')} />
      </SideBySide>
      <SideBySide>
        <DateField form={form} name={path('startDate')} label={t('admin.startDate')} />
        <DateField form={form} name={path('plannedEndDate')} label={t('projects.plannedEnd')} />
      </SideBySide>
      <TextField form={form} name={path('contractTotal')} holds="money" label={t('admin.contractTotal')} />
    </>
  );
}
