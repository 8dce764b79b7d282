import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type FieldValues, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { TextKey } from '@/locales';
import { errorMap } from '@/locales/problems';
import { answerOf } from '@/services/api/errors';
import { failureText } from '../useFailure';
import { useText } from '../useText';

type Methods = 'control' | 'getValues' | 'setValue' | 'trigger' | 'reset' | 'subscribe';

export interface AppForm<Values extends FieldValues> extends Pick<UseFormReturn<Values>, Methods> {
  submit: () => void;
  busy: boolean;
  /** Why the last save failed, where no one field is at fault. */
  failure?: string;
}

export interface FormPlan<Values extends FieldValues, Input> {
  /** The schema that the server checks too. */
  schema: z.ZodType<Input>;
  initial: Values;
  /** Turns the fields into what the schema reads, keeping their paths so that errors find them. */
  toInput?: (values: Values) => unknown;
  save: (input: Input, values: Values) => Promise<unknown>;
  whenOffline?: TextKey;
}

export function useAppForm<Values extends FieldValues, Input>(plan: FormPlan<Values, Input>): AppForm<Values> {
  const { t, locale } = useText();
  const schema = z.preprocess((values: Values) => plan.toInput?.(values) ?? values, plan.schema);
  const { control, getValues, setValue, trigger, reset, subscribe, setError, handleSubmit } = useForm<Values>({
    defaultValues: plan.initial as DefaultValues<Values>,
    resolver: zodResolver(schema, { error: errorMap(locale) }, { raw: true }),
  });
  const [outcome, setOutcome] = useState<{ busy: boolean; failure?: string }>({ busy: false });
  const submitting = useRef(false);

  function failed(error: unknown): void {
    const faults = Object.entries(answerOf(error).body?.fields ?? {});
    const shown = faults.filter(([path]) => getValues(path as Path<Values>) !== undefined);
    shown.forEach(([path, message]) => setError(path as Path<Values>, { message }, { shouldFocus: true }));
    setOutcome({ busy: false, failure: shown.length ? undefined : failureText(error, t, plan.whenOffline) });
  }

  function submit(): void {
    if (submitting.current) return;
    submitting.current = true;
    setOutcome({ busy: true });
    void handleSubmit((values) => plan.save(schema.parse(values), values))()
      .then(() => setOutcome({ busy: false }), failed)
      .finally(() => (submitting.current = false));
  }

  return { control, getValues, setValue, trigger, reset, subscribe, submit, ...outcome };
}
