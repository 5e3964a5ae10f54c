import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScreenBody } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { RowGroup, Section } from '../../../components/Section';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { ActiveShareList } from '../../shares/components/ActiveShareList';
import { LanguageSection } from '../components/LanguageSection';
import { LinkRow } from '../components/LinkRow';
import { NotificationSection } from '../components/NotificationSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { config } = useServices();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScreenBody>
        <Column gap="xl">
          <NotificationSection />
          <ActiveShareList />
          <LanguageSection />
          <Section title={t('settings.support.title')}>
            <RowGroup>
              <LinkRow icon="lifebuoy" label={t('settings.support.contact')} url={config.supportUrl} />
              <LinkRow icon="file-document-outline" label={t('settings.support.terms')} url={config.termsUrl} />
              <LinkRow icon="lock-outline" label={t('settings.support.privacy')} url={config.privacyUrl} />
            </RowGroup>
          </Section>
          <Section title={t('settings.account.title')}>
            <RowGroup>
              <ListRow
                icon="account-cancel-outline"
                label={t('settings.account.blockedUsers')}
                onPress={() => navigation.navigate('BlockedUsers')}
              />
              <ListRow
                icon="trash-can-outline"
                label={t('settings.account.delete')}
                isDestructive
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </RowGroup>
          </Section>
        </Column>
      </ScreenBody>
    </Screen>
  );
}
