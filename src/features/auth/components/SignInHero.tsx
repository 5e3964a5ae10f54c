import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Column, Row } from '../../../components/Layout';
import { LightStatusBar } from '../../../components/LightStatusBar';
import { Text } from '../../../components/Text';
import { Wordmark } from '../../../components/Wordmark';
import { SPACING } from '../../../theme';

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const illustrationSize = Math.min(width * 0.3, height * 0.13);

  return (
    <Column gap="xs" style={styles.hero}>
      <LightStatusBar />
      <Wordmark color="onGradient" />
      <Text color="onGradient">{t('auth.tagline')}</Text>
      <Row gap="xs" justify="center" style={styles.illustrations}>
        <View style={styles.left}>
          <Illustration name="curry" size={illustrationSize} />
        </View>
        <View style={{ marginBottom: illustrationSize * 0.5 }}>
          <Illustration name="pan" size={illustrationSize} />
        </View>
        <View style={styles.right}>
          <Illustration name="dumpling" size={illustrationSize} />
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  illustrations: { flexGrow: 1 },
  left: { transform: [{ rotate: '-10deg' }] },
  right: { transform: [{ rotate: '10deg' }] },
});
