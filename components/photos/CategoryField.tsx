import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { photoCategory } from '@/domain/photos';
import { useText } from '@/hooks/useText';
import { optionsOf } from '../common/Chips';
import { ChoiceField } from '../form/ChoiceField';
import type { FieldProps } from '../form/Field';

export function CategoryField<Values extends FieldValues>(field: Omit<FieldProps<Values>, 'label'>): ReactNode {
  const { t } = useText();
  return (
    <ChoiceField
      {...field}
      label={t('photos.categoryField')}
      options={optionsOf(photoCategory.options, (category) => t(`photos.category.${category}`))}
    />
  );
}
