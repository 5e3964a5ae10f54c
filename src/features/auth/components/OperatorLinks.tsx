import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useServices } from '../../../services/ServicesContext';

export function OperatorLinks(): ReactElement {
  const { t } = useTranslation();
  const { config } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Column>
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.signIn.agreement')}
      </Text>
      <Row justify="center" gap="xs" isWrapping>
        <Button variant="plain" size="small" label={t('auth.links.terms')} onPress={() => openUrl(config.termsUrl)} />
        <Button
          variant="plain"
          size="small"
          label={t('auth.links.privacy')}
          onPress={() => openUrl(config.privacyUrl)}
        />
        <Button
          variant="plain"
          size="small"
          label={t('auth.links.support')}
          onPress={() => openUrl(config.supportUrl)}
        />
      </Row>
    </Column>
  );
}
