import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ILLUSTRATIONS, type IllustrationName } from '../theme/illustrations';

export function Illustration({ name, size }: { name: IllustrationName; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={ILLUSTRATIONS[name]} contentFit="contain" style={{ width: size, height: size }} />
    </View>
  );
}
