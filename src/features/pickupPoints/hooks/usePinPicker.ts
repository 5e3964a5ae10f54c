import type { Coordinates } from '@porchplate/contract';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import type { MapCamera } from '../../../services/mapTypes';
import { useServices } from '../../../services/ServicesContext';

const MAX_PIN_ACCURACY_METERS = 30;
const STREET_SPAN_METERS = 150;

/** An address or a coarse position. It becomes the pin only when the chef confirms it. */
interface PinSuggestion {
  coordinates: Coordinates;
  accuracyMeters?: number;
}

export interface PinPicker {
  pin: Coordinates | null;
  suggestion: PinSuggestion | null;
  /** Null until something says which part of the world to show. */
  camera: MapCamera | null;
  locationError: 'locationDenied' | 'locationFailed' | null;
  isPinChanged: boolean;
  setPin(coordinates: Coordinates): void;
  /** Sets the pin, and moves the camera to it. */
  framePin(coordinates: Coordinates): void;
  suggestPin(suggestion: PinSuggestion): void;
  locateDevice(): Promise<void>;
}

function createCamera({ lat, lng }: Coordinates, accuracyMeters = 0): MapCamera {
  return { key: nanoid(), points: [{ lat, lng }], minSpanMeters: Math.max(STREET_SPAN_METERS, accuracyMeters * 2.5) };
}

export function usePinPicker(savedPin: Coordinates | undefined): PinPicker {
  const { geolocation } = useServices();
  const locationPermission = usePermission('location');
  const [editedPin, setEditedPin] = useState<Coordinates | null>(null);
  const [suggestion, setSuggestion] = useState<PinSuggestion | null>(null);
  const [camera, setCamera] = useState(() => (savedPin ? createCamera(savedPin) : null));
  const [locationError, setLocationError] = useState<PinPicker['locationError']>(null);
  const shouldCentreOnDevice = !camera && locationPermission.status === 'granted';

  useEffect(() => {
    if (shouldCentreOnDevice) {
      geolocation.getCurrentPosition().then(
        position => setCamera(currentCamera => currentCamera ?? createCamera(position, position.accuracyMeters)),
        () => setLocationError('locationFailed'),
      );
    }
  }, [geolocation, shouldCentreOnDevice]);

  function setPin({ lat, lng }: Coordinates): void {
    setEditedPin(lat === savedPin?.lat && lng === savedPin.lng ? null : { lat, lng });
    setSuggestion(null);
    setLocationError(null);
  }

  function framePin(coordinates: Coordinates): void {
    setPin(coordinates);
    setCamera(createCamera(coordinates));
  }

  function suggestPin(newSuggestion: PinSuggestion): void {
    setSuggestion(newSuggestion);
    setLocationError(null);
    setCamera(createCamera(newSuggestion.coordinates, newSuggestion.accuracyMeters));
  }

  async function locateDevice(): Promise<void> {
    if ((await locationPermission.request()) !== 'granted') {
      setLocationError('locationDenied');
      return;
    }
    const position = await geolocation.getCurrentPosition().catch(() => null);
    if (!position) {
      setLocationError('locationFailed');
    } else if (position.accuracyMeters > MAX_PIN_ACCURACY_METERS) {
      suggestPin({ coordinates: position, accuracyMeters: position.accuracyMeters });
    } else {
      framePin(position);
    }
  }

  return {
    pin: editedPin ?? (savedPin ? { lat: savedPin.lat, lng: savedPin.lng } : null),
    isPinChanged: editedPin !== null,
    suggestion,
    camera,
    locationError,
    setPin,
    framePin,
    suggestPin,
    locateDevice,
  };
}
