import type { TravelMode } from '@porchplate/contract';
import type { IconName } from '../../components/Icon';

export const ICON_BY_TRAVEL_MODE: Record<TravelMode, IconName> = { walk: 'walk', drive: 'car-outline' };
