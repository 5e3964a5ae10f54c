import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../../api/auth';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/Toast';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useNow } from '../../../hooks/useNow';
import { useLanguage } from '../../../i18n/useLanguage';

const RESEND_DELAY_SEC = 30;

export function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const showError = useErrorToast();
  const [requestCode] = useRequestCodeMutation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSec = RESEND_DELAY_SEC - Math.round((now.getTime() - sentAt.getTime()) / 1000);

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ email, language });
    if (error) {
      showError(error);
    } else {
      setSentAt(now);
      showToast({ kind: 'success', message: t('auth.code.resent') });
    }
  }

  return (
    <Button
      variant="plain"
      label={remainingSec > 0 ? t('auth.code.resendCountdown', { count: remainingSec }) : t('auth.code.resend')}
      isDisabled={remainingSec > 0}
      onPress={resendCode}
      requiresConnection
    />
  );
}
