import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttempt } from '../useFailure';
import { useKept } from '../useStore';
import { useAppForm, type AppForm, type FormPlan } from './useAppForm';

/** The mutation key of work that is still adding files to a form. */
export const ATTACHING = ['attaching'];

export interface DraftForm<Values extends FieldValues> extends AppForm<Values> {
  draftKey: string;
  /** True while the form shows what was left in it earlier. */
  restored: boolean;
  discard: () => void;
}

export interface DraftPlan<Values extends FieldValues, Input> extends FormPlan<Values, Input> {
  draftKey: string;
  /** May answer with what the form is to show from then on. Otherwise it starts afresh. */
  save: (input: Input, values: Values) => Promise<NoInfer<Values> | void>;
}

const asDraft = (values: FieldValues): string => JSON.stringify({ ...values, currentPassword: undefined });

/** A form that stores every change, so that leaving it, or the app, loses nothing. */
export function useDraftForm<Values extends FieldValues, Input>(plan: DraftPlan<Values, Input>): DraftForm<Values> {
  const { draftKey, initial } = plan;
  const { kept, outbox } = useWorkspace();
  const attempt = useAttempt();
  const [left, setLeft] = useState(() => kept.get(`draft:${draftKey}`) as Partial<Values> | undefined);
  const attaching = useIsMutating({ mutationKey: ATTACHING }) > 0;
  const [settled, setSettled] = useState<{ values: Values }>();

  const form = useAppForm<Values, Input>({
    ...plan,
    initial: { ...initial, ...left },
    async save(input, values) {
      const saved = await plan.save(input, values);
      await kept.set(`draft:${draftKey}`, undefined);
      setLeft(undefined);
      setSettled({ values: saved ?? initial });
    },
  });

  const store = useEffectEvent((values: Values) => {
    const draft = asDraft(values);
    const untouched = draft === asDraft(settled?.values ?? initial);
    attempt(kept.set(`draft:${draftKey}`, untouched ? undefined : JSON.parse(draft)));
  });
  const { subscribe, reset } = form;
  useEffect(() => subscribe({ formState: { values: true }, callback: ({ values }) => store(values) }), [subscribe]);
  useEffect(() => settled && reset(settled.values), [settled, reset]);

  function discard(): void {
    setLeft(undefined);
    setSettled({ values: initial });
    attempt(outbox.discard(draftKey));
  }

  return { ...form, busy: form.busy || attaching, draftKey, restored: left !== undefined, discard };
}

/** A draft that is no form, or that belongs to a form on another screen. */
export function useDraft<Value>(draftKey: string): [Value | undefined, (value: Value | undefined) => void] {
  const { kept } = useWorkspace();
  const attempt = useAttempt();
  return [useKept(`draft:${draftKey}`) as Value | undefined, (value) => attempt(kept.set(`draft:${draftKey}`, value))];
}
