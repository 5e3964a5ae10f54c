import { notificationSettingsSchema } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSettingsMutation } from '../../../api/users';
import { Notice } from '../../../components/Notice';
import { RowGroup, Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/ServicesContext';

const SETTING_NAMES = notificationSettingsSchema.keyof().options;

function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, request } = usePermission('notifications');
  if (status === undefined || status === 'granted') {
    return null;
  }
  const action =
    status === 'blocked'
      ? { label: t('common.openSettings'), onPress: permissions.openSettings }
      : { label: t('settings.notifications.allow'), onPress: request };
  return <Notice tone="info" icon="bell-off-outline" message={t('settings.notifications.denied')} action={action} />;
}

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const { notificationSettings } = useCurrentUser();
  const [updateSettings, { isLoading, originalArgs }] = useUpdateSettingsMutation();
  const shownSettings = { ...notificationSettings, ...(isLoading && originalArgs?.notificationSettings) };

  return (
    <Section title={t('settings.notifications.title')} description={t('settings.notifications.description')}>
      <PermissionNotice />
      <RowGroup>
        {SETTING_NAMES.map(name => (
          <SwitchRow
            key={name}
            label={t(`settings.notifications.${name}.label`)}
            description={t(`settings.notifications.${name}.description`)}
            isOn={shownSettings[name]}
            isDisabled={!isOnline}
            onChange={isOn =>
              updateSettings({ notificationSettings: { [name]: isOn } })
                .unwrap()
                .catch(showError)
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
