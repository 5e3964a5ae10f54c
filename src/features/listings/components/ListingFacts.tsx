import type { Allergen } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badges } from '../../../components/Badges';
import { DietaryDeclaration } from '../../../components/DietaryDeclaration';
import { Column, Divider, Row } from '../../../components/Layout';
import { NameAndPrice } from '../../../components/NameAndPrice';
import { Notice } from '../../../components/Notice';
import { RatingSummary } from '../../../components/RatingSummary';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useUserName } from '../../../hooks/useUserName';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme';
import { FollowButton } from '../../chefs/components/FollowButton';
import { hasAllergenConflict } from '../allergenConflict';
import type { ListingView } from '../hooks/useListing';

/** A chef's profile, a notification and "Order again" all reach a listing without Discover's allergen filter. */
function AllergenWarning({ allergens }: { allergens: Allergen[] | null }): ReactElement | null {
  const { t } = useTranslation();
  const excludedAllergens = useAppSelector(state => state.preferences.excludedAllergens);
  if (!hasAllergenConflict(allergens, excludedAllergens)) {
    return null;
  }
  const names = allergens
    ?.filter(allergen => excludedAllergens.includes(allergen))
    .map(allergen => t(`common.allergens.${allergen}`).toLowerCase());
  const message = names
    ? t('listings.excludedAllergens.contained', { allergens: names.join(', ') })
    : t('listings.excludedAllergens.undeclared');
  return <Notice tone="danger" icon="alert" message={message} />;
}

function ChefRow({ listing: { chef, isChefFollowed } }: { listing: ListingView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useUserName()(chef);
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm">
      <Row isWrapping={isLargeText}>
        <Touchable
          accessibilityHint={t('listings.viewChef', { name })}
          onPress={() => navigation.navigate('ChefProfile', { chefId: chef.id })}
          style={styles.chefLink}
        >
          <Avatar user={chef} />
          <Column style={styles.chefName}>
            <Text variant="bodyStrong">{name}</Text>
            <RatingSummary rating={chef.rating} />
          </Column>
        </Touchable>
        {isChefFollowed !== undefined && <FollowButton chef={chef} isFollowed={isChefFollowed} />}
      </Row>
      <Badges badges={chef.badges} variant="tags" />
    </Column>
  );
}

export function ListingFacts({ listing }: { listing: ListingView }): ReactElement {
  return (
    <Column gap="md">
      <Column gap="xs">
        <NameAndPrice listing={listing} variant="title" nameRole="heading" />
        {listing.description !== '' && <Text color="textMuted">{listing.description}</Text>}
      </Column>
      <AllergenWarning allergens={listing.allergens} />
      <DietaryDeclaration allergens={listing.allergens} dietaryTags={listing.dietaryTags} />
      <Divider />
      <ChefRow listing={listing} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chefName: { flexShrink: 1 },
  chefLink: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.md },
});
