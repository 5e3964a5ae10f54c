import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { Column, Row } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useMode, useSwitchMode } from '../../../hooks/useMode';

function StartCookingCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <Illustration name="pan" size={56} />
        <Column isFlexible>
          <Text variant="heading">{t('profile.startCooking.title')}</Text>
          <Text variant="detail" color="textMuted">
            {t('profile.startCooking.message')}
          </Text>
        </Column>
      </Row>
      <Button
        variant="tonal"
        size="small"
        label={t('profile.startCooking.action')}
        onPress={() => navigation.navigate('EditProfile', { isChef: true })}
      />
    </Card>
  );
}

/** A user who does not cook has one mode, and gets an invitation in place of the switch. */
export function ModeSwitch(): ReactElement {
  const { t } = useTranslation();
  const { isChef } = useCurrentUser();
  const mode = useMode();
  const switchMode = useSwitchMode();
  if (!isChef) {
    return <StartCookingCard />;
  }
  return (
    <SegmentedControl
      value={mode}
      onChange={switchMode}
      options={[
        { value: 'customer', label: t('profile.mode.customer') },
        { value: 'chef', label: t('profile.mode.chef') },
      ]}
    />
  );
}
