import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { Notice } from './Notice';

export function CameraDeniedNotice(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      message={t('common.photo.cameraDenied')}
      action={{ label: t('common.openSettings'), onPress: permissions.openSettings }}
    />
  );
}
