import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { Screen, ScreenBody } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { RowGroup, Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Wordmark } from '../../../components/Wordmark';
import { useServices } from '../../../services/ServicesContext';
import { LinkRow } from '../components/LinkRow';
import { DATA_CREDITS, LICENSE_BY_PACKAGE } from '../credits';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { config } = useServices();
  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <ScreenBody>
        <Column gap="xl">
          <Column align="center" gap="xs">
            <Wordmark color="primary" />
            <Text color="textMuted" align="center">
              {t('auth.tagline')}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('settings.about.version', { version: config.appVersion })}
            </Text>
          </Column>
          <Section title={t('settings.about.data')}>
            <RowGroup>
              {DATA_CREDITS.map(({ subject, notice, url }) => (
                <LinkRow key={subject} label={t(`settings.about.${subject}`)} description={notice} url={url} />
              ))}
            </RowGroup>
            <Text variant="detail" color="textMuted">
              {t('settings.about.translations')}
            </Text>
          </Section>
          <Section title={t('settings.about.software')}>
            <RowGroup>
              {Object.entries(LICENSE_BY_PACKAGE).map(([name, license]) => (
                <LinkRow key={name} label={name} description={license} url={`https://www.npmjs.com/package/${name}`} />
              ))}
            </RowGroup>
          </Section>
        </Column>
      </ScreenBody>
    </Screen>
  );
}
