import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';

/** Continues the native launch screen while the session is read. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible align="center" justify="center" accessible role="progressbar" aria-label={t('common.loading')}>
      <Gradient />
      <Icon name="pot-steam" size={120} color="onGradient" />
    </Column>
  );
}
