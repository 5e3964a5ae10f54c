import type { GeocodeResult } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../../components/Button';
import { GeocodeSearch } from '../../../components/GeocodeSearch';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenBody } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { typedOriginChanged } from '../../../store/preferencesSlice';
import { selectOrigin } from '../discoverSearchSlice';
import { usePositionRequest } from '../hooks/usePositionRequest';

export function OriginSearchScreen({ navigation }: ScreenProps<'OriginSearch'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const origin = useAppSelector(selectOrigin);
  const currentTypedOrigin = useAppSelector(state => state.preferences.typedOrigin);
  const { problem, requestPosition } = usePositionRequest();

  function applyOrigin(typedOrigin: GeocodeResult | null): void {
    // A change empties the offline cache, which only a new search fills again.
    if (!shallowEqual(typedOrigin, currentTypedOrigin)) {
      dispatch(typedOriginChanged(typedOrigin));
    }
    navigation.goBack();
  }

  async function applyDevicePosition(): Promise<void> {
    // The user may have left, or chosen a place, while the device was searching.
    if ((await requestPosition()) && navigation.isFocused()) {
      applyOrigin(null);
    }
  }

  const settingsAction = { label: t('common.openSettings'), onPress: () => permissions.openSettings() };

  return (
    <Screen header={<StackHeader title={t('discover.originSearch.title')} />}>
      <ScreenBody>
        <GeocodeSearch
          label={t('discover.originSearch.field')}
          origin={origin ?? undefined}
          onSelect={applyOrigin}
          autoFocus
        />
        {problem !== 'denied' && (
          <Button
            variant="tonal"
            icon="crosshairs-gps"
            label={t('discover.location.useCurrent')}
            onPress={applyDevicePosition}
          />
        )}
        {(problem === 'denied' || problem === 'failed') && (
          <Notice
            tone="neutral"
            icon="crosshairs-off"
            title={t(`discover.location.${problem}.title`)}
            message={t(`discover.location.${problem}.message`)}
            action={problem === 'denied' ? settingsAction : undefined}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
