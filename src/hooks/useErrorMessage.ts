import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../api/requestError';
import { useToast } from '../components/Toast';

/** Returns a function that turns a failed request into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(error => t(`errors.${toRequestError(error).code}`), [t]);
}

export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  return useCallback(
    error => showToast({ message: getErrorMessage(error), kind: 'error' }),
    [getErrorMessage, showToast],
  );
}
