import { z } from 'zod';

function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

/** The 14 allergens of EU and UK food law. */
export const ALLERGENS = [
  'celery',
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'peanuts',
  'sesame',
  'soy',
  'sulphites',
  'tree_nuts',
] as const;
export const allergenSchema = z.enum(ALLERGENS);
export type Allergen = z.infer<typeof allergenSchema>;

/** An empty array declares no allergens. Null is undeclared. */
export const allergenDeclarationSchema = z.array(allergenSchema).overwrite(removeDuplicates).nullable();

export const DIETARY_TAGS = ['vegetarian', 'vegan', 'halal', 'kosher'] as const;
export const dietaryTagSchema = z.enum(DIETARY_TAGS);
export type DietaryTag = z.infer<typeof dietaryTagSchema>;

export const dietaryTagListSchema = z.array(dietaryTagSchema).overwrite(removeDuplicates);
