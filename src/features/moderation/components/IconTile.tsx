import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { RADIUS, TONES, useColors, type Tone } from '../../../theme';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} size={24} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
