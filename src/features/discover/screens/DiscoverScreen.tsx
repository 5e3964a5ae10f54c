import { useEffect, useState, type ReactElement } from 'react';
import { Screen, ScreenBody } from '../../../components/Screen';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppSelector } from '../../../store/hooks';
import { ActiveOrderBar } from '../../tracking/components/ActiveOrderBar';
import { DiscoverHeader } from '../components/DiscoverHeader';
import { DiscoverList } from '../components/DiscoverList';
import { DiscoverMap } from '../components/DiscoverMap';
import { FilterBar } from '../components/FilterBar';
import { LocationPrompt } from '../components/LocationPrompt';
import { selectOrigin } from '../discoverSearchSlice';
import { useDiscoverResults } from '../hooks/useDiscoverResults';
import { usePositionRequest } from '../hooks/usePositionRequest';

const ACTIVE_ORDER_BAR_SPACE = 72;

export function DiscoverScreen(): ReactElement {
  const origin = useAppSelector(selectOrigin);
  const hasTypedOrigin = useAppSelector(state => state.preferences.typedOrigin !== null);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const results = useDiscoverResults();
  const { isPermitted, problem, updatePosition, requestPosition } = usePositionRequest();
  const [isMapShown, setIsMapShown] = useState(false);

  useEffect(() => {
    if (isPermitted && isForeground && !hasTypedOrigin) {
      updatePosition();
    }
  }, [isPermitted, isForeground, hasTypedOrigin, updatePosition]);

  const locationProblem = origin ? undefined : problem;
  const header = (
    <DiscoverHeader
      hasLocationProblem={locationProblem !== undefined}
      isMapShown={isMapShown}
      onToggleMap={origin ? () => setIsMapShown(!isMapShown) : undefined}
    />
  );

  // Offline, no origin could start a search, so cached cards come before the prompt.
  if (locationProblem && (isOnline || !results.currentData)) {
    return (
      <Screen header={header}>
        <ScreenBody contentStyle={{ paddingBottom: ACTIVE_ORDER_BAR_SPACE }}>
          <LocationPrompt problem={locationProblem} onRequestPosition={requestPosition} />
        </ScreenBody>
        <ActiveOrderBar />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <FilterBar />
      {isMapShown && origin ? (
        <DiscoverMap origin={origin} results={results} />
      ) : (
        <>
          <DiscoverList results={results} bottomSpace={ACTIVE_ORDER_BAR_SPACE} />
          <ActiveOrderBar />
        </>
      )}
    </Screen>
  );
}
