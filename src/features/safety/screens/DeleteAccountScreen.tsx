import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { RowGroup, Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { OpenOrderList } from '../components/OpenOrderList';
import { useAccountDeletion } from '../hooks/useAccountDeletion';
import { useOpenOrders } from '../hooks/useOpenOrders';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, isChef } = useCurrentUser();
  const openOrders = useOpenOrders();
  const confirmDeletion = useAccountDeletion(openOrders.orders?.length ?? 0);

  return (
    <Screen header={<StackHeader title={t('safety.deletion.title')} />}>
      <ScreenBody>
        <Column gap="xl">
          <Column gap="xs">
            <Text variant="title" role="heading">
              {t('safety.deletion.heading')}
            </Text>
            <Text color="textMuted">{t('safety.deletion.message', { email })}</Text>
          </Column>
          <OpenOrderList {...openOrders} />
          <Section title={t('safety.deletion.erased.title')}>
            <RowGroup>
              <ListRow icon="account-outline" label={t('safety.deletion.erased.profile')} />
              {isChef && <ListRow icon="pot-steam-outline" label={t('safety.deletion.erased.listings')} />}
              <ListRow icon="message-text-outline" label={t('safety.deletion.erased.messages')} />
              <ListRow icon="map-marker-radius-outline" label={t('safety.deletion.erased.shares')} />
            </RowGroup>
            <Text variant="detail" color="textMuted">
              {t('safety.deletion.kept')}
            </Text>
          </Section>
        </Column>
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('safety.deletion.action')}
          onPress={confirmDeletion}
          isDisabled={!openOrders.orders || openOrders.hasFailed}
          requiresConnection
        />
      </ScreenFooter>
    </Screen>
  );
}
