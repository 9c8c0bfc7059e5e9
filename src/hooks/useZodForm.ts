import { type FormikErrors, setIn, useFormik } from 'formik';
import type { ZodType } from 'zod';

import { useAttempt } from './useAttempt';

interface ZodFormOptions<Values, Parsed> {
  schema: ZodType<Parsed>;
  initialValues: Values;
  /** Gets the values as the schema tidied them. What it throws is `failure`. */
  onSubmit: (parsed: Parsed) => unknown;
}

interface FieldProps<Value> {
  value: Value;
  error: string | undefined;
  onChangeText: (value: Value) => void;
  onBlur: () => void;
}

export interface ZodForm<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submission was refused, fit to show. */
  failure: string | null;
  /** Props for an `Input` or a `CodeInput`. */
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => FieldProps<Values[Name]>;
  setValue: <Name extends keyof Values & string>(
    name: Name,
    value: Values[Name],
  ) => void;
  setValues: (patch: Partial<Values>) => void;
  submit: () => void;
}

function firstErrors<Values>(
  schema: ZodType,
  values: Values,
): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  // From the last to the first, so that each field keeps its first issue.
  return issues.reduceRight<FormikErrors<Values>>(
    (errors, issue) =>
      setIn(
        errors,
        issue.path.join('.'),
        issue.message,
      ) as FormikErrors<Values>,
    {},
  );
}

/** A Formik form that checks its values with the schema that the server uses. */
export function useZodForm<Values extends object, Parsed>({
  schema,
  initialValues,
  onSubmit,
}: ZodFormOptions<Values, Parsed>): ZodForm<Values> {
  const { attempt, failure } = useAttempt();

  const formik = useFormik<Values>({
    initialValues,
    validate: values => firstErrors(schema, values),
    onSubmit: values => attempt(() => onSubmit(schema.parse(values))),
  });

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    failure,
    field: name => {
      const { touched, error } = formik.getFieldMeta(name);
      return {
        value: formik.values[name],
        error: touched ? error : undefined,
        onChangeText: value => void formik.setFieldValue(name, value),
        onBlur: () => void formik.setFieldTouched(name),
      };
    },
    setValue: (name, value) => void formik.setFieldValue(name, value),
    setValues: patch => void formik.setValues({ ...formik.values, ...patch }),
    submit: () => {
      if (!formik.isSubmitting) {
        void formik.submitForm();
      }
    },
  };
}
