import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { GeocodeSearch } from '../../../components/GeocodeSearch';
import { Illustration } from '../../../components/Illustration';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import type { MapMarker } from '../../../services/mapTypes';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, SPACING } from '../../../theme';
import type { PinPicker } from '../hooks/usePinPicker';

const MAP_HEIGHT = 230;

function PinMap({ picker: { pin, suggestion, camera, setPin } }: { picker: PinPicker }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();

  if (!camera) {
    return (
      <Column align="center" justify="center" style={styles.mapSubstitute}>
        <Illustration name="map" size={104} />
      </Column>
    );
  }
  const markers: MapMarker[] = [];
  if (pin) {
    markers.push({ id: 'pin', kind: 'pin', coordinates: pin, accessibilityLabel: t('pickupPoints.pin.marker') });
  }
  if (suggestion) {
    const { coordinates } = suggestion;
    markers.push({
      id: 'suggestion',
      kind: 'position',
      coordinates,
      accessibilityLabel: t('pickupPoints.pin.suggestion'),
    });
  }
  const radiusMeters = suggestion?.accuracyMeters;
  return (
    <View style={styles.map}>
      <MapView
        accessibilityLabel={t('pickupPoints.pin.map')}
        camera={camera}
        markers={markers}
        area={suggestion && radiusMeters ? { centre: suggestion.coordinates, radiusMeters } : undefined}
        onPress={setPin}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function usePinInstruction({ pin, suggestion, camera }: PinPicker): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (suggestion) {
    return suggestion.accuracyMeters
      ? t('pickupPoints.pin.confirmCoarse', { distance: formatDistance(suggestion.accuracyMeters) })
      : t('pickupPoints.pin.confirmAddress');
  }
  if (pin) {
    return t('pickupPoints.pin.tapToMove');
  }
  return t(camera ? 'pickupPoints.pin.tapToDrop' : 'pickupPoints.pin.start');
}

/** Sets the pin by a tap on the map, the device's position or an address. */
export function PinField({ picker, error }: { picker: PinPicker; error: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissions } = useServices();
  const instruction = usePinInstruction(picker);
  const { pin, suggestion, camera, locationError } = picker;
  const settingsAction = { label: t('common.openSettings'), onPress: permissions.openSettings };

  return (
    <Column gap="md">
      <GeocodeSearch
        label={t('pickupPoints.pin.search')}
        origin={camera?.points[0]}
        onSelect={coordinates => picker.suggestPin({ coordinates })}
      />
      {locationError && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          message={t(`pickupPoints.pin.${locationError}`)}
          action={locationError === 'locationDenied' ? settingsAction : undefined}
        />
      )}
      <FieldError message={error} />
      <Card isPadded={false}>
        <PinMap picker={picker} />
        <Column gap="sm" style={styles.controls}>
          <Text variant="detail" color={suggestion ? 'text' : 'textMuted'} align="center" aria-live="polite">
            {instruction}
          </Text>
          {suggestion && (
            <Button
              size="small"
              icon="map-marker"
              label={t('pickupPoints.pin.confirm')}
              onPress={() => picker.setPin(suggestion.coordinates)}
            />
          )}
          {suggestion && pin ? (
            <Button
              size="small"
              variant="secondary"
              label={t('pickupPoints.pin.keep')}
              onPress={() => picker.framePin(pin)}
            />
          ) : (
            <Button
              size="small"
              variant="tonal"
              icon="crosshairs-gps"
              label={t('pickupPoints.pin.useLocation')}
              onPress={picker.locateDevice}
            />
          )}
        </Column>
      </Card>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  map: { height: MAP_HEIGHT },
  mapSubstitute: { padding: SPACING.lg, backgroundColor: colors.illustrationBackdrop },
  controls: { padding: SPACING.md },
}));
