import type { Dashboard } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Illustration } from '../../../components/Illustration';
import { Column, Divider, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme';

/** A new chef's three steps. The button leads to the first one that is not done. */
export function Checklist({ checklist }: Pick<Dashboard, 'checklist'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    {
      name: 'point',
      isDone: checklist.hasPickupPoint,
      icon: 'numeric-1-circle',
      open: () => navigation.navigate('PickupPointEditor', {}),
    },
    {
      name: 'listing',
      isDone: checklist.hasListing,
      icon: 'numeric-2-circle',
      open: () => navigation.navigate('ListingEditor', {}),
    },
    {
      name: 'publish',
      isDone: checklist.hasPublishedListing,
      icon: 'numeric-3-circle',
      open: () => navigation.navigate('Tabs', { screen: 'Dishes' }),
    },
  ] as const;
  const nextStep = steps.find(step => !step.isDone);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Illustration name="pot" size={52} />
        <Column isFlexible>
          <Text variant="title" role="heading">
            {t('dashboard.checklist.title')}
          </Text>
          <Text variant="detail" color="textMuted">
            {t('dashboard.checklist.progress', { count: steps.filter(step => step.isDone).length })}
          </Text>
        </Column>
      </Row>
      <Divider />
      {steps.map(step => {
        const pendingColor = step === nextStep ? 'primary' : 'fieldBorder';
        return (
          <Row key={step.name} gap="md" accessible>
            <Icon
              name={step.isDone ? 'check-circle' : step.icon}
              size={30}
              color={step.isDone ? 'success' : pendingColor}
            />
            <Column isFlexible>
              <Text variant="bodyStrong" color={step.isDone ? 'textMuted' : 'text'}>
                {t(`dashboard.checklist.${step.name}.title`)}
              </Text>
              <Text variant="detail" color="textMuted">
                {t(step.isDone ? 'dashboard.checklist.done' : `dashboard.checklist.${step.name}.description`)}
              </Text>
            </Column>
          </Row>
        );
      })}
      {nextStep && (
        <Button
          label={t(
            nextStep.name === 'publish'
              ? 'dashboard.checklist.publishAction'
              : `dashboard.checklist.${nextStep.name}.title`,
          )}
          onPress={nextStep.open}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg, marginBottom: SPACING.lg } });
