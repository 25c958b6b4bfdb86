import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api';

/** Returns a function that puts any failure into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    // A newer server may send a code that the catalogue lacks.
    error =>
      error instanceof ApiError ? t([error.code, 'unknown']) : t('unknown'),
    [t],
  );
}
