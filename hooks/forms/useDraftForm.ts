import { type FormikErrors, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorBody } from '../../services/ports/RequestError';
import type { FieldError } from '../../shared/contract/errors';
import { getChangedFields, hasChangedFields } from '../../utils/changedFields';
import { useStoredState } from '../useStoredState';

type ErrorsByField<Field extends string> = Partial<Record<Field, FieldError>>;
type SubmitHandler<Values> = (values: Values) => Promise<void> | void;

interface StoredDraft<Values> {
  /** The values that the user started from. */
  baseValues: Values;
  values: Values;
}

interface DraftFormOptions<Values, Field extends string> {
  storageKey: string;
  /** The values before any edit. Read on the first render only. */
  baseValues: Values;
  /** Set when `baseValues` are defaults. Unlike a saved value, a default never replaces a draft's. */
  isNewRecord?: boolean;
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
  /** The fields that differ from `baseValues`. */
  changedValues: Partial<Values>;
  isSubmitting: boolean;
  isDraftRestored: boolean;
  submitError: unknown;
  /** The first invalid field. A new object for each rejected submit. */
  scrollTarget: { field: Field } | null;
  changeValues: (changes: Partial<Values>) => void;
  /** Passes the latest value to `update`, so it is safe in an asynchronous callback. */
  updateValue: <Name extends keyof Values>(
    name: Name,
    update: (value: Values[Name]) => Values[Name],
  ) => void;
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

/** A field that was saved after the draft was written keeps its saved value. */
function restoreValues<Values extends object>(
  draft: StoredDraft<Values>,
  { baseValues, isNewRecord }: DraftFormOptions<Values, string>,
): Values {
  return isNewRecord
    ? draft.values
    : { ...draft.values, ...getChangedFields(draft.baseValues, baseValues) };
}

/** A Formik form that stores its values until `deleteDraft` or `resetForm`. */
export function useDraftForm<Values extends object, Field extends string>(
  options: DraftFormOptions<Values, Field>,
): DraftForm<Values, Field> {
  const {
    storageKey,
    fields,
    validateValues,
    refreshValues = (values): Values => values,
  } = options;
  const [draft, setDraft] = useStoredState<StoredDraft<Values> | null>(storageKey, null);
  const [baseValues, setBaseValues] = useState(options.baseValues);
  const [initialValues] = useState(() =>
    refreshValues(draft ? restoreValues(draft, options) : baseValues),
  );
  // A keystroke and a finished upload can both change the values before the next render.
  const latestValuesRef = useRef(initialValues);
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

  function setValues(values: Values): void {
    latestValuesRef.current = values;
    setDraft(hasChangedFields(baseValues, values) ? { baseValues, values } : null);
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
    changedValues: getChangedFields(baseValues, formik.values),
    isSubmitting: formik.isSubmitting,
    isDraftRestored,
    submitError,
    scrollTarget,
    changeValues: changes => setValues({ ...latestValuesRef.current, ...changes }),
    updateValue: (name, update) =>
      setValues({ ...latestValuesRef.current, [name]: update(latestValuesRef.current[name]) }),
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
      latestValuesRef.current = refreshValues(baseValues);
      formik.resetForm({ values: latestValuesRef.current });
    },
  };
}
