import { getIn, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useState } from 'react';
import type * as z from 'zod';
import { check, type Problem } from '@domain/api/problem';
import { explain } from '@/locales';
import { useDrafts } from '@/state/drafts';

interface Terms<Values, Schema extends z.ZodType> {
  /** The same schema that the server parses with. */
  schema: Schema;
  initial: Values;
  /** Under this name, what is typed survives a restart until `discardDraft`. */
  draft?: string;
  onSubmit(parsed: z.output<Schema>, typed: Values): unknown;
}

export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  schema,
  initial,
  draft,
  onSubmit,
}: Terms<Values, Schema>) {
  const [initialValues] = useState<Values>(() => ({
    ...initial,
    ...(draft ? useDrafts.getState()[draft] : {}),
  }));
  const form = useFormik<Values>({
    initialValues,
    validate: (values) =>
      (check(schema, values).problems ?? []).reduce<FormikErrors<Values>>((errors, problem) => {
        const field = problem.field || 'form';
        return getIn(errors, field) ? errors : setIn(errors, field, explain(problem));
      }, {}),
    onSubmit: async (values) => onSubmit(schema.parse(values), values),
  });

  const { values, initialValues: resetTo } = form;
  useEffect(() => {
    const isUntouched = JSON.stringify(values) === JSON.stringify(resetTo);
    if (draft && (!isUntouched || useDrafts.getState()[draft]))
      useDrafts.setState({ [draft]: values });
  }, [draft, values, resetTo]);

  /** Shows these fields' errors, and names the first that has one. */
  async function firstWrong<Name extends string>(fields: Name[]): Promise<Name | undefined> {
    const errors = await form.validateForm();
    fields.forEach((field) => void form.setFieldTouched(field, true, false));
    return fields.find((field) => getIn(errors, field));
  }

  return {
    ...form,
    discardDraft: () => void (draft && useDrafts.setState({ [draft]: undefined })),
    /** Puts a refusal under its field, if it names one. It suits a write's `onProblem`. */
    showProblem(problem: Problem): boolean {
      if (!problem.field || getIn(values, problem.field) === undefined) return false;
      void form.setFieldTouched(problem.field, true, false);
      form.setFieldError(problem.field, explain(problem));
      return true;
    },
    firstWrong,
    /** Shows these fields' errors, and tells whether they have none. For a form in steps. */
    passes: async (fields: string[]) => (await firstWrong(fields)) === undefined,
  };
}
