import type { PhotoSize } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, RADIUS } from '../theme';
import { getDishIllustration } from '../theme/dishIllustration';
import { Illustration } from './Illustration';
import { Photo } from './Photo';

interface DishPhotoProps {
  name: string;
  photoUrl: string | null;
  size: PhotoSize;
  /** A thumbnail is square. The other sizes fill the width. */
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A dish's photo, or an illustrated cover when it has none. */
export function DishPhoto({ name, photoUrl, size, height, style }: DishPhotoProps): ReactElement {
  const styles = useStyles();
  const frameStyle = [{ height }, size === 'thumbnail' && { width: height, borderRadius: RADIUS.control }, style];
  if (photoUrl) {
    return <Photo url={photoUrl} size={size} style={frameStyle} />;
  }
  return (
    <View style={[styles.cover, frameStyle]}>
      <Illustration name={getDishIllustration(name)} size={Math.min(height * 0.7, 160)} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.illustrationBackdrop },
}));
