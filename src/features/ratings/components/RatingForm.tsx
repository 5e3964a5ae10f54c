import { createRatingRequestSchema, type CreateRatingRequest, type Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DishPhoto } from '../../../components/DishPhoto';
import { FieldError } from '../../../components/FieldError';
import { Column, Divider, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { StarPicker } from './Stars';

const MAX_LOW_STARS = 2;

interface RatingFormProps {
  order: Order;
  onSubmit(rating: CreateRatingRequest): Promise<unknown>;
}

export function RatingForm({ order, onSubmit }: RatingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const name = useUserName()(order.chef);
  const form = useSchemaForm(createRatingRequestSchema, { comment: '' });
  const { field: stars, fieldState } = useController({ control: form.control, name: 'stars' });
  useDiscardGuard(Boolean(form.formState.dirtyFields.comment));

  return (
    <>
      <ScreenBody>
        <Card>
          <Row gap="md">
            <DishPhoto name={order.listingName} photoUrl={order.photoUrl} size="thumbnail" height={56} />
            <Column isFlexible>
              <Text variant="heading">{`${order.quantity}× ${order.listingName}`}</Text>
              <Text variant="detail" color="textMuted">
                {t('ratings.source', { name, day: formatDay(order.startsAt, order.timeZone) })}
              </Text>
            </Column>
          </Row>
          <Divider />
          <Column align="center" gap="sm">
            <Text variant="title" role="heading" align="center">
              {t('ratings.question')}
            </Text>
            <StarPicker stars={stars.value} onChange={stars.onChange} />
            <FieldError message={fieldState.error && t('ratings.starsRequired')} />
          </Column>
        </Card>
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
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('ratings.submit')} onPress={form.handleSubmit(onSubmit)} requiresConnection />
      </ScreenFooter>
    </>
  );
}
