import type { Allergen, DietaryTag } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from './Layout';
import { Tag } from './Tag';
import { Text } from './Text';

interface DietaryDeclarationProps {
  allergens: Allergen[] | null;
  dietaryTags: DietaryTag[];
}

function AllergenTag({ allergens }: Pick<DietaryDeclarationProps, 'allergens'>): ReactElement {
  const { t } = useTranslation();
  if (allergens === null) {
    return <Tag icon="help-circle-outline" label={t('common.declaration.undeclared')} />;
  }
  if (allergens.length === 0) {
    return <Tag icon="information-outline" label={t('common.declaration.none')} />;
  }
  const names = allergens.map(allergen => t(`common.allergens.${allergen}`).toLowerCase()).join(', ');
  return (
    <Tag tone="warning" icon="alert-circle-outline" label={t('common.declaration.contains', { allergens: names })} />
  );
}

export function DietaryDeclaration({ allergens, dietaryTags }: DietaryDeclarationProps): ReactElement {
  const { t } = useTranslation();
  const hasDeclaration = allergens !== null || dietaryTags.length > 0;
  return (
    <Column gap="sm">
      <Row isWrapping>
        {dietaryTags.map(tag => (
          <Tag
            key={tag}
            tone="success"
            icon={tag === 'vegan' || tag === 'vegetarian' ? 'leaf' : 'check'}
            label={t(`common.dietaryTags.${tag}`)}
          />
        ))}
        <AllergenTag allergens={allergens} />
      </Row>
      {hasDeclaration && (
        <Text variant="caption" color="textMuted">
          {t('common.declaration.source')}
        </Text>
      )}
    </Column>
  );
}
