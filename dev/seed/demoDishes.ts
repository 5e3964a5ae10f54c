import type { Allergen, DietaryTag } from '@porchplate/contract';

export interface DemoDish {
  name: string;
  description: string;
  priceMinor: number;
  allergens: Allergen[] | null;
  dietaryTags: DietaryTag[];
  /** The name of its JPEG file in SEED_PHOTO_DIRECTORY, without the extension. */
  photoName: string;
}

export const DEMO_DISHES_BY_CHEF: Record<string, DemoDish[]> = {
  Priya: [
    {
      name: 'Paneer butter masala',
      description: 'Fresh paneer in a slow tomato and cashew gravy, with jeera rice.',
      priceMinor: 1250,
      allergens: ['milk', 'tree_nuts'],
      dietaryTags: ['vegetarian'],
      photoName: 'paneer-curry',
    },
    {
      name: 'Chole with puri',
      description: 'Chickpeas simmered with black tea and whole spices, and three puffed puris.',
      priceMinor: 1000,
      allergens: ['gluten'],
      dietaryTags: ['vegan'],
      photoName: 'chickpea-curry-with-puri',
    },
    {
      name: 'Pav bhaji',
      description: 'Buttery mashed vegetables from the griddle, with toasted rolls, onion and lime.',
      priceMinor: 950,
      allergens: ['gluten', 'milk'],
      dietaryTags: ['vegetarian'],
      photoName: 'pav-bhaji',
    },
  ],
  Marco: [
    {
      name: 'Lasagne al forno',
      description: 'Seven layers of fresh pasta, six-hour ragù and béchamel. A generous square.',
      priceMinor: 1400,
      allergens: ['celery', 'gluten', 'eggs', 'milk'],
      dietaryTags: [],
      photoName: 'lasagne',
    },
    {
      name: 'Mushroom risotto',
      description: 'Carnaroli rice with porcini and chestnut mushrooms, finished with butter.',
      priceMinor: 1300,
      allergens: ['celery', 'milk', 'sulphites'],
      dietaryTags: ['vegetarian'],
      photoName: 'mushroom-risotto',
    },
    {
      name: 'Spaghetti carbonara',
      description: 'Guanciale, pecorino, egg yolk and plenty of black pepper. No cream.',
      priceMinor: 1200,
      allergens: ['gluten', 'eggs', 'milk'],
      dietaryTags: [],
      photoName: 'spaghetti-carbonara',
    },
  ],
  Linh: [
    {
      name: 'Beef pho',
      description: 'Twelve-hour broth, rice noodles and a bag of herbs, packed apart so nothing goes soft.',
      priceMinor: 1350,
      allergens: ['fish', 'soy'],
      dietaryTags: [],
      photoName: 'pho-soup',
    },
    {
      name: 'Red curry soup',
      description: 'Coconut, lemongrass and chicken, topped with crushed peanuts. Medium hot.',
      priceMinor: 1150,
      allergens: ['crustaceans', 'fish', 'peanuts'],
      dietaryTags: [],
      photoName: 'red-curry-soup',
    },
    {
      name: 'Mapo tofu',
      description: 'Silken tofu in a numbing chilli bean sauce, over jasmine rice.',
      priceMinor: 1100,
      allergens: ['gluten', 'sesame', 'soy'],
      dietaryTags: ['vegan'],
      photoName: 'mapo-tofu',
    },
  ],
  Rosa: [
    {
      name: 'Carne asada tacos',
      description: 'Three corn tortillas with grilled skirt steak, onion and salsa verde.',
      priceMinor: 1100,
      allergens: [],
      dietaryTags: [],
      photoName: 'beef-tacos',
    },
    {
      name: 'Chickpea tacos',
      description: 'Smoky chickpeas, avocado and pickled onion on hand-pressed tortillas.',
      priceMinor: 900,
      allergens: [],
      dietaryTags: ['vegan'],
      photoName: 'chickpea-tacos',
    },
    {
      name: 'Arroz al horno',
      description: 'Rice baked in a clay dish with pork ribs, chickpeas and a whole head of garlic.',
      priceMinor: 1250,
      allergens: null,
      dietaryTags: [],
      photoName: 'spanish-baked-rice',
    },
  ],
  Olena: [
    {
      name: 'Potato dumplings',
      description: 'A dozen varenyky with fried onion, dill and sour cream.',
      priceMinor: 1000,
      allergens: ['gluten', 'eggs', 'milk'],
      dietaryTags: ['vegetarian'],
      photoName: 'potato-dumplings',
    },
    {
      name: 'Syrniki with berries',
      description: 'Four soft curd-cheese pancakes with warm berries.',
      priceMinor: 850,
      allergens: ['gluten', 'eggs', 'milk'],
      dietaryTags: ['vegetarian'],
      photoName: 'syrniki-with-berries',
    },
    {
      name: 'Strawberry crêpes',
      description: 'Thin crêpes folded around vanilla cream and strawberries.',
      priceMinor: 800,
      allergens: ['gluten', 'eggs', 'milk'],
      dietaryTags: ['vegetarian'],
      photoName: 'strawberry-crepes',
    },
  ],
  Yusuf: [
    {
      name: 'Mixed kebab platter',
      description: 'Lamb and chicken from the charcoal grill, with bulgur, tahini and sumac onions.',
      priceMinor: 1650,
      allergens: ['gluten', 'sesame'],
      dietaryTags: ['halal'],
      photoName: 'grilled-kebab-platter',
    },
    {
      name: 'Tandoori chicken',
      description: 'Two legs marinated overnight in yoghurt, with flatbread and mint sauce.',
      priceMinor: 1350,
      allergens: ['gluten', 'milk', 'mustard'],
      dietaryTags: ['halal'],
      photoName: 'tandoori-chicken-with-flatbread',
    },
    {
      name: 'Seared beef salad',
      description: 'Sliced flank steak, herbs and tomatoes in a pomegranate dressing.',
      priceMinor: 1400,
      allergens: null,
      dietaryTags: ['halal'],
      photoName: 'sliced-beef-salad',
    },
  ],
  Hazel: [
    {
      name: 'Country sourdough loaf',
      description: 'A dark, crackling crust and an open crumb. Out of the oven that morning.',
      priceMinor: 800,
      allergens: ['gluten'],
      dietaryTags: ['vegan'],
      photoName: 'crusty-bread-loaf',
    },
    {
      name: 'Apple lattice pie',
      description: 'A whole pie for six, with orchard apples and an all-butter crust.',
      priceMinor: 2200,
      allergens: ['gluten', 'eggs', 'milk'],
      dietaryTags: ['vegetarian'],
      photoName: 'lattice-pie',
    },
    {
      name: 'Chocolate cupcakes',
      description: 'A box of four, with salted buttercream.',
      priceMinor: 1000,
      allergens: ['gluten', 'eggs', 'milk', 'soy'],
      dietaryTags: ['vegetarian'],
      photoName: 'chocolate-cupcakes',
    },
  ],
  Kai: [
    {
      name: 'Salmon poke bowl',
      description: 'Salmon, edamame and cucumber on sushi rice, with sesame and shoyu.',
      priceMinor: 1500,
      allergens: ['gluten', 'fish', 'sesame', 'soy'],
      dietaryTags: [],
      photoName: 'salmon-poke-bowl',
    },
    {
      name: 'Avocado chickpea bowl',
      description: 'Roast sweet potato, chickpeas and avocado with lemon tahini.',
      priceMinor: 1150,
      allergens: ['sesame'],
      dietaryTags: ['vegan'],
      photoName: 'avocado-chickpea-bowl',
    },
    {
      name: 'Creamy salmon skillet',
      description: 'Pan-seared salmon with spinach and garlic cream.',
      priceMinor: 1700,
      allergens: ['fish', 'milk'],
      dietaryTags: [],
      photoName: 'creamy-salmon-skillet',
    },
  ],
};
