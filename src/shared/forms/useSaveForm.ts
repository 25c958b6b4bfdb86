import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError, type FailureCode } from '../api';
import { useAppNavigation } from '../navigation';
import { useIsOnline } from '../sync';
import { useErrorMessage } from '../workshop';
import { getChangedFields } from './getChangedFields';

interface Options<Values extends FieldValues, Result> {
  /** Its keys are the request's field names, which the server's errors refer to. */
  schema: z.ZodType<Values, Values>;
  /** The form follows these values until the user edits it. */
  savedValues: Values;
  /** `changes` holds only the fields that the user changed. */
  save(values: Values, changes: Partial<Values>): Promise<Result>;
  /** Leaves the screen after a save; the default goes back. */
  leaveScreen?(result: Result): void;
  /** The fields of error codes that the server sends without one. */
  errorFields?: Partial<Record<FailureCode, Path<Values>>>;
}

/** A form that saves to the server and needs a connection. Spread `layoutProps` on `FormLayout`. */
export function useSaveForm<Values extends FieldValues, Result>({
  schema,
  savedValues,
  save,
  errorFields,
  ...options
}: Options<Values, Result>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { leaveScreen = () => navigation.goBack() } = options;
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [initialValues, setInitialValues] = useState(savedValues);
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
    values: initialValues,
  });
  const { isDirty, errors } = form.formState;

  if (!isDirty && !isEqual(initialValues, savedValues)) {
    setInitialValues(savedValues);
  }

  function showError(error: unknown): void {
    const field =
      error instanceof ApiError
        ? (errorFields?.[error.code] ?? error.field?.split('.')[0])
        : undefined;
    form.setError(
      field && field in initialValues ? (field as Path<Values>) : 'root',
      { message: getErrorMessage(error) },
      { shouldFocus: true },
    );
  }

  const onSubmit = form.handleSubmit(async values => {
    try {
      const result = await save(
        values,
        getChangedFields(values, initialValues),
      );
      // The user may have left while the request was in flight.
      if (navigation.isFocused()) {
        leaveScreen(result);
      }
    } catch (error) {
      showError(error);
    }
  });

  return {
    form,
    layoutProps: {
      onSubmit,
      isDirty,
      isSubmitDisabled: !isOnline,
      formError: isOnline ? errors.root?.message : t('form.offline'),
    },
  };
}
