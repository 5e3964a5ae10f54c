import type { PickupPoint } from '@porchplate/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Section';

interface PickupPointOptionsProps {
  points: PickupPoint[];
  selectedId: string | undefined;
  onSelect(point: PickupPoint): void;
}

/** A single choice among points, with a way to add one. */
export function PickupPointOptions({ points, selectedId, onSelect }: PickupPointOptionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {points.map(point => (
        <ListRow
          key={point.id}
          icon="map-marker-outline"
          label={point.label}
          isSelected={point.id === selectedId}
          onPress={() => onSelect(point)}
        />
      ))}
      <ListRow
        icon="plus"
        label={t('pickupPoints.add')}
        // From a revoked point's own editor, navigate would replace that editor's params.
        onPress={() => navigation.dispatch(StackActions.push('PickupPointEditor', {}))}
      />
    </RowGroup>
  );
}
