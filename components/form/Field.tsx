import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

export interface FieldProps<Values extends FieldValues> {
  form: AppForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

/** The first message in a field's error, which for a list may lie in one of its items. */
function messageIn(error: unknown): string | undefined {
  if (!error || typeof error !== 'object') return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(messageIn).find(Boolean);
}

export function FieldError({ error }: { error: unknown }): ReactNode {
  const message = messageIn(error);
  return message ? (
    <Text role="alert" size="small" tone="danger">
      {message}
    </Text>
  ) : null;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: {
  label: string;
  hint?: string;
  error?: unknown;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="xs">
      <Text size="small" bold>
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text size="caption" muted>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
