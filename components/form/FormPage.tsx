import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { AppForm } from '@/hooks/forms/useAppForm';
import type { DraftForm } from '@/hooks/forms/useDraftForm';
import { useText } from '@/hooks/useText';
import { Button, type ButtonProps } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Footer, Page } from '../common/Screen';
import { ConfirmButton } from '../common/Sheet';
import { Text } from '../common/Text';

export function FormFailure<Values extends FieldValues>({ form }: { form: AppForm<Values> }): ReactNode {
  const { t } = useText();
  const { errors } = useFormState({ control: form.control });
  if (form.failure) return <Notice tone="danger" text={form.failure} />;
  // The field at fault may be scrolled out of sight.
  return (
    Object.keys(errors).length > 0 && (
      <Text size="caption" center tone="danger">
        {t('common.checkFields')}
      </Text>
    )
  );
}

export function DraftNotice<Values extends FieldValues>({
  form,
}: {
  form: AppForm<Values> | DraftForm<Values>;
}): ReactNode {
  const { t } = useText();
  if (!('restored' in form && form.restored)) return null;
  return (
    <Notice tone="primary" icon="save-outline" text={t('common.draftRestored')}>
      <ConfirmButton
        small
        kind="plain"
        tone="danger"
        label={t('common.discard')}
        question={t('common.discardQuestion')}
        consequence={t('common.discardHint')}
        onPress={form.discard}
      />
    </Notice>
  );
}

interface Props<Values extends FieldValues> {
  form: AppForm<Values> | DraftForm<Values>;
  submit: Omit<ButtonProps, 'onPress'>;
  /** Another way on, beside the button. */
  other?: ButtonProps;
  askFirst?: { question: string; consequence: string };
  /** Stays in view above the button. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A form's fields, with its button in reach below them. */
export function FormPage<Values extends FieldValues>({
  form,
  submit,
  other,
  askFirst,
  summary,
  children,
}: Props<Values>): ReactNode {
  const button = { ...submit, grow: 1, busy: form.busy, onPress: form.submit };
  return (
    <>
      <Page>
        <DraftNotice form={form} />
        {children}
      </Page>
      <Footer>
        {summary}
        <FormFailure form={form} />
        <Row wrap>
          {other && <Button grow={1} kind="soft" {...other} />}
          {askFirst ? <ConfirmButton {...button} {...askFirst} /> : <Button {...button} />}
        </Row>
      </Footer>
    </>
  );
}
