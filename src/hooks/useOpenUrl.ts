import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  return url => {
    links.openUrl(url).catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
  };
}
