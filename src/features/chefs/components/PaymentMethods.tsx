import type { PaymentMethod } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';

const ICON_BY_METHOD: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  payment_app: 'cellphone',
  bank_transfer: 'bank-outline',
};

export function PaymentMethods({ methods }: { methods: PaymentMethod[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('chefs.payments.title')}>
      <Row isWrapping>
        {methods.length === 0 && (
          <Text variant="detail" color="textMuted">
            {t('chefs.payments.unstated')}
          </Text>
        )}
        {methods.map(method => (
          <Tag key={method} icon={ICON_BY_METHOD[method]} label={t(`common.paymentMethods.${method}`)} />
        ))}
      </Row>
    </Section>
  );
}
