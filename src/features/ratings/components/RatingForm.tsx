import { createRatingRequestSchema, type CreateRatingRequest, type Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DishPhoto } from '../../../components/DishPhoto';
import { FieldError } from '../../../components/FieldError';
import { FieldAnchor, FormBody } from '../../../components/FormBody';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import { StarPicker } from './Stars';

const MAX_LOW_STARS = 2;
const PHOTO_HEIGHT_RATIO = 0.18;

interface RatingFormProps {
  order: Order;
  onSubmit(rating: CreateRatingRequest): Promise<unknown>;
}

export function RatingForm({ order, onSubmit }: RatingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const name = useUserName()(order.chef);
  const form = useSchemaForm(createRatingRequestSchema, { comment: '' });
  const { field: stars, fieldState } = useController({ control: form.control, name: 'stars' });
  useDiscardGuard(Boolean(form.formState.dirtyFields.comment));

  return (
    <>
      <FormBody>
        <FieldAnchor ref={stars.ref}>
          <Card isPadded={false}>
            <DishPhoto name={order.listingName} photoUrl={order.photoUrl} size="card" height={photoHeight} />
            <Column align="center" gap="sm" style={styles.question}>
              <Column>
                <Text variant="title" role="heading" align="center">
                  {order.listingName}
                </Text>
                <Text variant="detail" color="textMuted" align="center">
                  {t('ratings.source', { name, day: formatDay(order.startsAt, order.timeZone) })}
                </Text>
              </Column>
              <StarPicker stars={stars.value} onChange={stars.onChange} />
              <FieldError message={fieldState.error && t('ratings.starsRequired')} />
            </Column>
          </Card>
        </FieldAnchor>
        <FormTextField
          control={form.control}
          name="comment"
          label={t('ratings.comment.label')}
          placeholder={t('ratings.comment.placeholder')}
          hint={t('ratings.comment.hint', { name })}
          isOptional
          multiline
        />
        {stars.value <= MAX_LOW_STARS && (
          <Notice
            tone="warning"
            icon="flag-outline"
            message={t('ratings.problem.message')}
            action={{
              label: t('ratings.problem.action'),
              onPress: () => navigation.navigate('Report', { targetType: 'order', targetId: order.id }),
            }}
          />
        )}
      </FormBody>
      <ScreenFooter>
        <Button label={t('ratings.submit')} onPress={form.handleSubmit(onSubmit)} requiresConnection />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ question: { padding: SPACING.lg } });
