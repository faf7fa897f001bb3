import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError, type ErrorCode } from '@sunberth/core/api/errors';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useErrorText } from './useErrorText';

interface Options<Values extends FieldValues> {
  /** The route's own, so that the form and the server cannot disagree. */
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** The field beside which each refusal is shown. Any other becomes `error`. */
  refusals?: Partial<Record<ErrorCode, Path<NoInfer<Values>>>>;
  send: (values: NoInfer<Values>) => Promise<unknown>;
}

/** A form that is sent to the server. What was typed stays when sending fails. */
export function useServerForm<Values extends FieldValues>(options: Options<Values>) {
  const { schema, defaultValues, refusals, send } = options;
  const errorText = useErrorText();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  const sendChecked = form.handleSubmit((values) =>
    send(values).catch((error: unknown) => {
      const field = isApiError(error) ? refusals?.[error.code] : undefined;
      const refusal = { type: 'refused', message: errorText(error) };
      form.setError(field ?? 'root', refusal, { shouldFocus: true });
    }),
  );

  return {
    ...form,
    busy: isSubmitting,
    error: errors.root?.message,
    submit: () => {
      // On a small phone it would cover the answer.
      Keyboard.dismiss();
      if (!isSubmitting) void sendChecked();
    },
  };
}
