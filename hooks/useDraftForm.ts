import { type FormikValues, useFormik } from 'formik';
import type { FieldError, FieldErrors } from '../shared/contract/errors';
import { useStoredState } from './useStoredState';

interface DraftFormOptions<Values> {
  storageKey: string;
  initialValues: Values;
  validate: (values: Values) => FieldErrors<Values>;
  /** The draft is deleted unless this throws. */
  onSubmit: (values: Values) => Promise<void> | void;
}

export interface DraftForm<Values> {
  values: Values;
  /** Empty until the first submit. */
  fieldErrors: FieldErrors<Values>;
  /** What the latest `onSubmit` threw. */
  submitError: unknown;
  isSubmitting: boolean;
  updateValues: (changes: Partial<Values>) => void;
  submitForm: () => void;
}

/** A Formik form whose unsent values survive Back and a restart. */
export function useDraftForm<Values extends FormikValues>({
  storageKey,
  initialValues,
  validate,
  onSubmit,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const [draft, setDraft] = useStoredState<Values | null>(storageKey, null);
  const formik = useFormik<Values>({
    initialValues: draft ?? initialValues,
    // Without a draft the form follows `initialValues`, which can change after it is mounted.
    enableReinitialize: draft === null,
    validateOnChange: false,
    validate: values =>
      Object.fromEntries(
        Object.entries<FieldError | undefined>(validate(values)).filter(([, error]) => error),
      ),
    onSubmit: async (values, { resetForm, setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(values);
        setDraft(null);
        resetForm({ values: initialValues });
      } catch (error) {
        setStatus(error);
      }
    },
  });

  return {
    values: formik.values,
    fieldErrors: formik.submitCount > 0 ? validate(formik.values) : {},
    submitError: formik.status,
    isSubmitting: formik.isSubmitting,
    updateValues: changes => {
      const values = { ...formik.values, ...changes };
      void formik.setValues(values);
      setDraft(values);
    },
    submitForm: () => void formik.submitForm(),
  };
}
