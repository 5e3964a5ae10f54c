import type { IllustrationName } from './illustrations';

const ILLUSTRATION_BY_KEYWORD: [RegExp, IllustrationName][] = [
  [/noodle|ramen|\bpho\b|fideo/i, 'noodles'],
  [/soup|stew|chili|chole|sopa|guiso/i, 'pot'],
  [/curry|masala|\bdal\b|biryani|tofu/i, 'curry'],
  [/pasta|spaghetti|lasa[gñ]|rigatoni|gnocchi/i, 'pasta'],
  [/taco|burrito|enchilada/i, 'taco'],
  [/salad|bowl/i, 'salad'],
  [/pizza/i, 'pizza'],
  [/dumpling|pierogi|empanada|gyoza/i, 'dumpling'],
  [/pancake|cr[eê]pe|syrniki/i, 'pancakes'],
  [/cake|brownie|muffin|pastel/i, 'cupcake'],
  [/\bpie\b|tart/i, 'pie'],
  [/kebab|skewer|tandoori|grill/i, 'skewer'],
  [/bread|loaf|\bpan\b/i, 'bread'],
  [/rice|risotto|paella|arroz|skillet|bhaji/i, 'pan'],
];

/** The cover of a dish without a photo. */
export function getDishIllustration(dishName: string): IllustrationName {
  return ILLUSTRATION_BY_KEYWORD.find(([pattern]) => pattern.test(dishName))?.[1] ?? 'plate';
}
