import type { UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, MIN_TARGET_SIZE } from '../theme';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  user: Pick<UserSummary, 'displayName' | 'photoUrl'>;
  size?: number;
}

export function Avatar({ user, size = MIN_TARGET_SIZE }: AvatarProps): ReactElement {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (user.photoUrl) {
    return <Photo url={user.photoUrl} size="thumbnail" style={shape} />;
  }
  const [initial] = Array.from(user.displayName?.trim() ?? '');
  return (
    <View style={[styles.circle, shape]} aria-hidden>
      {initial ? (
        <Text
          variant="title"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.illustrationBackdrop,
    backgroundColor: colors.primaryContainer,
  },
}));
