import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../services/ServicesContext';
import type { LocationProblem } from '../hooks/usePositionRequest';

interface LocationPromptProps {
  problem: LocationProblem;
  onRequestPosition(): Promise<unknown>;
}

/** Explains why Discover needs a location before the system asks, and leads to a typed place without one. */
export function LocationPrompt({ problem, onRequestPosition }: LocationPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useServices();

  const originSearchAction = {
    label: t('discover.location.enterPlace'),
    onPress: () => navigation.navigate('OriginSearch'),
  };
  const { primary, secondary } = {
    unrequested: {
      primary: { label: t('discover.location.useCurrent'), onPress: onRequestPosition },
      secondary: originSearchAction,
    },
    denied: {
      primary: originSearchAction,
      secondary: { label: t('common.openSettings'), onPress: () => permissions.openSettings() },
    },
    failed: { primary: originSearchAction, secondary: { label: t('common.retry'), onPress: onRequestPosition } },
  }[problem];

  return (
    <EmptyState
      illustration={problem === 'unrequested' ? 'pin' : 'map'}
      title={t(`discover.location.${problem}.title`)}
      message={t(`discover.location.${problem}.message`)}
      action={primary}
    >
      <Button variant="plain" size="small" {...secondary} />
    </EmptyState>
  );
}
