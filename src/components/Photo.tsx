import type { PhotoSize } from '@porchplate/contract';
import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { createStyles } from '../theme';

const FADE_DURATION_MS = 200;

interface PhotoProps {
  /** A path on the server, or the local address of a photo that was just picked. */
  url: string;
  size: PhotoSize;
  /** Handoff and verification photos need the session, and stay out of the disk cache. */
  isPrivate?: boolean;
  /** "contain" shows all of a photo that is evidence. The default crops it to the frame. */
  contentFit?: 'cover' | 'contain';
  /** Omit for a decorative photo. */
  accessibilityLabel?: string;
  style: StyleProp<ViewStyle>;
}

export function Photo({
  url,
  size,
  isPrivate,
  contentFit = 'cover',
  accessibilityLabel,
  style,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const { config } = useServices();
  const token = useAppSelector(state => state.session.token);
  const source = useMemo(() => {
    if (!url.startsWith('/')) {
      return { uri: url };
    }
    return {
      uri: `${config.serverUrl}${url}?size=${size}`,
      headers: isPrivate ? { Authorization: `Bearer ${token}` } : undefined,
    };
  }, [url, size, isPrivate, token, config]);

  return (
    <View
      style={[styles.frame, style]}
      role="img"
      accessible={Boolean(accessibilityLabel)}
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
    >
      <Image
        source={source}
        recyclingKey={url}
        contentFit={contentFit}
        transition={FADE_DURATION_MS}
        cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({ frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted } }));
