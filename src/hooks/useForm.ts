import {useFormik} from 'formik';
import type {FormikErrors, FormikValues} from 'formik';
import {useEffect, useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import * as v from 'valibot';
import {ApiError, getFailureCode} from '../api/apiError';
import type {FailureCode} from '../api/apiError';
import {getFailureMessage} from '../constants/failureMessages';
import {getChangedFields, hasChangedFields} from '../utils/changedFields';
import {useAsyncAction} from './useAsyncAction';

type FieldName<Values> = keyof Values & string;

interface FormOptions<Values, Output> {
  schema: v.GenericSchema<Values, Output>;
  /** When these change, as after another device's edit, unedited fields follow them. */
  initialValues: NoInfer<Values>;
  /** Values that override the user's edits. */
  lockedValues?: NoInfer<Partial<Values>>;
  /** A rejection is shown beside its field, or else as `submitError`. */
  onSubmit(output: Output): unknown;
  /** The field beside which each server error belongs. */
  fieldsByFailure?: Partial<Record<FailureCode, FieldName<Values>>>;
}

/** Formik with a valibot schema. Errors appear after the first submit. */
export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  lockedValues,
  onSubmit,
  fieldsByFailure,
}: FormOptions<Values, Output>) {
  const [submitError, setSubmitError] = useState<string>();
  const inputs = useRef<Record<string, TextInput | null>>({});

  const formik = useFormik<Values>({
    initialValues,
    validate: values => validateValues(schema, values),
    async onSubmit(values, {setFieldError}) {
      try {
        // Formik submits the values as typed, so they are parsed again.
        await onSubmit(v.parse(schema, values));
      } catch (error) {
        const invalidFields =
          error instanceof ApiError ? Object.keys(error.fields) : [];
        const field =
          fieldsByFailure?.[getFailureCode(error)] ??
          invalidFields.find(name => inputs.current[name]);
        if (field) {
          setFieldError(field, getFailureMessage(error));
        } else {
          setSubmitError(getFailureMessage(error));
        }
      }
    },
  });

  // The version of `initialValues` that the form's values were last merged with.
  const [baseValues, setBaseValues] = useState(initialValues);
  const {values: currentValues, setValues} = formik;
  useEffect(() => {
    const mergedValues = {
      ...initialValues,
      ...getChangedFields(baseValues, currentValues),
      ...lockedValues,
    };
    if (hasChangedFields(currentValues, mergedValues)) {
      setValues(mergedValues);
    }
    if (hasChangedFields(baseValues, initialValues)) {
      setBaseValues(initialValues);
    }
  }, [baseValues, currentValues, initialValues, lockedValues, setValues]);

  const [submitForm, isSubmitting] = useAsyncAction(() => {
    setSubmitError(undefined);
    // Focusing the first invalid field scrolls its error into view.
    inputs.current[
      Object.keys(validateValues(schema, formik.values))[0]
    ]?.focus();
    return formik.submitForm();
  });

  function setValue<Name extends FieldName<Values>>(
    name: Name,
    value: Values[Name],
  ) {
    setSubmitError(undefined);
    formik.setFieldValue(name, value);
  }

  /** The props of a control with `value`, `onChange` and `error`. */
  function getFieldProps<Name extends FieldName<Values>>(name: Name) {
    const error = formik.submitCount > 0 ? formik.errors[name] : undefined;
    return {
      value: formik.values[name],
      onChange: (value: Values[Name]) => setValue(name, value),
      error: typeof error === 'string' ? error : undefined,
    };
  }

  /** The props of a `TextField`. Its return key moves to `nextName`, or else submits. */
  function getTextFieldProps(
    name: FieldName<Values>,
    nextName?: FieldName<Values>,
  ) {
    const {value, error, onChange} = getFieldProps(name);
    return {
      value: value as string,
      error,
      onChangeText: onChange as (text: string) => void,
      ref(input: TextInput | null) {
        inputs.current[name] = input;
      },
      enterKeyHint: nextName ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: nextName
        ? () => inputs.current[nextName]?.focus()
        : submitForm,
    } as const;
  }

  return {
    values: formik.values,
    isDirty: hasChangedFields(baseValues, formik.values),
    isSubmitting,
    submitError,
    submitForm,
    setValue,
    setValues,
    getFieldProps,
    getTextFieldProps,
  };
}

function validateValues<Values>(
  schema: v.GenericSchema<Values, unknown>,
  values: Values,
) {
  const errors: Record<string, string> = {};
  for (const issue of v.safeParse(schema, values).issues ?? []) {
    errors[String(issue.path?.[0].key)] ??= issue.message;
  }
  return errors as FormikErrors<Values>;
}
