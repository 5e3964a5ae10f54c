import type { Coordinates, ManeuverType, Route } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme';
import { findNextManeuver } from '../routeProgress';

const ICON_BY_MANEUVER_TYPE: Record<ManeuverType, IconName> = {
  depart: 'navigation-outline',
  straight: 'arrow-up',
  slight_left: 'arrow-top-left',
  left: 'arrow-left-top',
  slight_right: 'arrow-top-right',
  right: 'arrow-right-top',
  u_turn: 'arrow-u-down-left',
  roundabout: 'rotate-left',
  merge: 'call-merge',
  stairs: 'stairs',
  ferry: 'ferry',
  arrive: 'map-marker',
};

/** The next turn. A tap lists every step of the route. */
export function RouteSteps({ route, position }: { route: Route; position: Coordinates }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const next = findNextManeuver(route, position);
  if (!next) {
    return null;
  }

  return (
    <Column gap="sm">
      <Touchable
        onPress={() => setIsExpanded(!isExpanded)}
        aria-expanded={isExpanded}
        accessibilityHint={t('tracking.steps.hint')}
        style={styles.nextTurn}
      >
        <View style={styles.turnIcon}>
          <Icon name={ICON_BY_MANEUVER_TYPE[next.maneuver.type]} size={24} color="info" />
        </View>
        <Column isFlexible>
          <Text variant="labelStrong">{next.maneuver.instruction}</Text>
          <Text variant="detail" color="textMuted">
            {t('tracking.steps.next', { distance: formatDistance(next.distanceMeters), count: route.maneuvers.length })}
          </Text>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Column role="list" gap="md" style={styles.steps}>
          {route.maneuvers.map((maneuver, index) => (
            <Row key={index} accessible role="listitem" gap="md" align="flex-start">
              <Icon
                name={ICON_BY_MANEUVER_TYPE[maneuver.type]}
                color={maneuver === next.maneuver ? 'info' : 'textMuted'}
              />
              <Column isFlexible>
                <Text variant={maneuver === next.maneuver ? 'labelStrong' : 'detail'}>{maneuver.instruction}</Text>
              </Column>
              {maneuver.distanceMeters > 0 && (
                <Text variant="detail" color="textMuted">
                  {formatDistance(maneuver.distanceMeters)}
                </Text>
              )}
            </Row>
          ))}
        </Column>
      )}
      <Text variant="caption" color="textMuted">
        {t('tracking.steps.attribution')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  nextTurn: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  turnIcon: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.infoContainer,
  },
  steps: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
}));
