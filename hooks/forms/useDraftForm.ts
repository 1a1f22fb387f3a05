import { type FormikErrors, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorBody } from '../../services/ports/RequestError';
import type { FieldError } from '../../shared/contract/errors';
import { getChangedFields } from '../../utils/getChangedFields';
import { useStoredState } from '../useStoredState';

type ErrorsByField<Field extends string> = Partial<Record<Field, FieldError>>;
type SubmitHandler<Values> = (values: Values) => Promise<void> | void;

interface DraftFormOptions<Values, Field extends string> {
  storageKey: string;
  /** The values before any edit. Read on the first render only. */
  baseValues: Values;
  /** The API's field names, in screen order. */
  fields: readonly Field[];
  validateValues: (values: Values) => ErrorsByField<Field>;
  /** Updates time-dependent values when the form opens or is reset. */
  refreshValues?: (values: Values) => Values;
  /** For a form that is submitted repeatedly, such as a chat composer. */
  keepsKeyboardOpen?: boolean;
}

export interface DraftForm<Values, Field extends string> {
  values: Values;
  isSubmitting: boolean;
  isDraftRestored: boolean;
  submitError: unknown;
  /** The first invalid field. A new object for each rejected submit. */
  scrollTarget: { field: Field } | null;
  scrollToField: (field: Field) => void;
  changeValues: (changes: Partial<Values>) => void;
  /** Shows the field's error without waiting for a submit. */
  touchField: (field: Field) => void;
  getFieldError: (field: Field) => FieldError | undefined;
  /** Calls `onSubmit` if the values are valid. */
  submitForm: (onSubmit: SubmitHandler<Values>) => void;
  /** Deletes the stored draft. Later changes are compared with the current values. */
  deleteDraft: () => void;
  resetForm: () => void;
}

/** Formik counts a key with an undefined value as an error. It keeps non-string errors as they are. */
function toFormikErrors<Values>(errors: ErrorsByField<string>): FormikErrors<Values> {
  return Object.fromEntries(
    Object.entries(errors).filter(([, error]) => error),
  ) as FormikErrors<Values>;
}

/** A Formik form that stores its changed fields until `deleteDraft` or `resetForm`. */
export function useDraftForm<Values extends object, Field extends string>(
  options: DraftFormOptions<Values, Field>,
): DraftForm<Values, Field> {
  const {
    storageKey,
    fields,
    validateValues,
    refreshValues = (values): Values => values,
  } = options;
  const [draft, setDraft] = useStoredState<Partial<Values> | null>(storageKey, null);
  const [baseValues, setBaseValues] = useState(options.baseValues);
  const [initialValues] = useState(() => refreshValues({ ...baseValues, ...draft }));
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== null);
  const [submitError, setSubmitError] = useState<unknown>(null);
  const [scrollTarget, setScrollTarget] = useState<{ field: Field } | null>(null);
  const submitHandlerRef = useRef<SubmitHandler<Values>>(null);

  function scrollToFirstError(errors: ErrorsByField<string>): void {
    const field = fields.find(name => errors[name]);
    setScrollTarget(field ? { field } : null);
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: values => toFormikErrors(validateValues(values)),
    onSubmit: async (values, { setErrors }) => {
      try {
        await submitHandlerRef.current?.(values);
      } catch (error) {
        setSubmitError(error);
        const body = getErrorBody(error);
        if (body?.code === 'VALIDATION_FAILED') {
          setErrors(toFormikErrors(body.details.fields));
          scrollToFirstError(body.details.fields);
        }
      }
    },
  });

  function changeValues(changes: Partial<Values>): void {
    const values = { ...formik.values, ...changes };
    const changedFields = getChangedFields(baseValues, values);
    setDraft(Object.keys(changedFields).length > 0 ? changedFields : null);
    setSubmitError(null);
    void formik.setValues(values);
  }

  function touchField(field: Field): void {
    void formik.setFieldTouched(field, true, false);
  }

  function getFieldError(field: Field): FieldError | undefined {
    const isVisible = formik.submitCount > 0 || formik.getFieldMeta(field).touched;
    return isVisible ? (formik.errors as ErrorsByField<string>)[field] : undefined;
  }

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    isDraftRestored,
    submitError,
    scrollTarget,
    scrollToField: field => setScrollTarget({ field }),
    changeValues,
    touchField,
    getFieldError,
    submitForm: onSubmit => {
      if (!options.keepsKeyboardOpen) {
        Keyboard.dismiss();
      }
      submitHandlerRef.current = onSubmit;
      setSubmitError(null);
      scrollToFirstError(validateValues(formik.values));
      void formik.submitForm();
    },
    deleteDraft: () => {
      setDraft(null);
      setIsDraftRestored(false);
      setBaseValues(formik.values);
    },
    resetForm: () => {
      setDraft(null);
      setIsDraftRestored(false);
      setSubmitError(null);
      formik.resetForm({ values: refreshValues(baseValues) });
    },
  };
}
