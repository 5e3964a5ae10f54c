export interface DemoRating {
  customerName: string;
  /** The index among the chef's demo dishes. */
  dishIndex: number;
  stars: number;
  comment?: string;
}

/** Priya and Marco qualify for top_rated: she is proposed, and he has it. Kai is new and has none. */
export const DEMO_RATINGS_BY_CHEF: Record<string, DemoRating[]> = {
  Priya: [
    { customerName: 'Theo', dishIndex: 0, stars: 5 },
    { customerName: 'Jonas', dishIndex: 1, stars: 5 },
    { customerName: 'Felix', dishIndex: 2, stars: 5 },
    { customerName: 'Ada', dishIndex: 0, stars: 5 },
    { customerName: 'Noor', dishIndex: 1, stars: 5 },
    {
      customerName: 'Carla',
      dishIndex: 2,
      stars: 4,
      comment: 'Lovely and buttery. Hotter than I expected, so ask for mild.',
    },
    { customerName: 'Wen', dishIndex: 1, stars: 5, comment: 'The puris were still puffed when I got home.' },
    { customerName: 'Imani', dishIndex: 0, stars: 5, comment: 'Ready on the dot, and enough for lunch the next day.' },
    { customerName: 'Sam', dishIndex: 2, stars: 5 },
    {
      customerName: 'Dana',
      dishIndex: 0,
      stars: 5,
      comment: 'Best paneer in town. She talked me through every allergen.',
    },
  ],
  Marco: [
    { customerName: 'Dana', dishIndex: 2, stars: 5 },
    { customerName: 'Imani', dishIndex: 1, stars: 5 },
    { customerName: 'Jonas', dishIndex: 0, stars: 5 },
    { customerName: 'Wen', dishIndex: 2, stars: 4 },
    { customerName: 'Carla', dishIndex: 1, stars: 5 },
    { customerName: 'Sam', dishIndex: 2, stars: 5 },
    {
      customerName: 'Felix',
      dishIndex: 1,
      stars: 4,
      comment: 'Proper risotto. I waited ten minutes, and it was worth it.',
    },
    { customerName: 'Ada', dishIndex: 2, stars: 5 },
    {
      customerName: 'Theo',
      dishIndex: 0,
      stars: 5,
      comment: 'You can taste the six hours. The dog really is friendly.',
    },
    { customerName: 'Noor', dishIndex: 0, stars: 5, comment: 'Fed two of us with one square.' },
  ],
  Linh: [
    { customerName: 'Wen', dishIndex: 0, stars: 5, comment: 'Broth and noodles packed apart, so nothing went soft.' },
    { customerName: 'Jonas', dishIndex: 2, stars: 5 },
    { customerName: 'Carla', dishIndex: 1, stars: 5, comment: 'Exactly what I needed on a cold evening.' },
  ],
  Rosa: [
    {
      customerName: 'Dana',
      dishIndex: 0,
      stars: 5,
      comment: 'Get the green salsa. The yellow awning is easy to spot.',
    },
    { customerName: 'Imani', dishIndex: 1, stars: 4 },
    { customerName: 'Theo', dishIndex: 2, stars: 5 },
  ],
  Olena: [
    { customerName: 'Ada', dishIndex: 0, stars: 5, comment: "Just like my grandmother's, with plenty of fried onion." },
  ],
  Yusuf: [
    { customerName: 'Jonas', dishIndex: 0, stars: 5, comment: 'Straight off the coals, and a mountain of salad.' },
    { customerName: 'Wen', dishIndex: 1, stars: 4 },
    { customerName: 'Felix', dishIndex: 2, stars: 4, comment: 'Good beef. The gate is hard to find after dark.' },
  ],
  Hazel: [
    { customerName: 'Carla', dishIndex: 1, stars: 5, comment: 'The pie did not survive the walk home.' },
    { customerName: 'Noor', dishIndex: 0, stars: 4 },
    { customerName: 'Imani', dishIndex: 2, stars: 5 },
  ],
};
