import type { PaymentMethod, PrecisionMode } from '@porchplate/contract';

export interface DemoChef {
  displayName: string;
  bio: string;
  paymentMethods: PaymentMethod[];
  label: string;
  instructions: string;
  precisionMode: PrecisionMode;
  /** From the region's centre. The pickup point is the nearest address. */
  offsetMeters: { north: number; east: number };
}

export const DEMO_CHEFS: DemoChef[] = [
  {
    displayName: 'Priya',
    bio: 'I cook the Punjabi and Mumbai food I grew up with, and grind my spices every Sunday.',
    paymentMethods: ['cash', 'payment_app'],
    label: 'Front porch',
    instructions: 'Blue door with the lemon tree. Ring the top bell.',
    precisionMode: 'after_accept',
    offsetMeters: { north: 420, east: 330 },
  },
  {
    displayName: 'Marco',
    bio: 'Twenty years in trattorias, now one oven at home. The pasta is rolled the same morning.',
    paymentMethods: ['cash', 'card'],
    label: 'Side gate',
    instructions: 'Side gate, ring the top bell. The dog is friendly.',
    precisionMode: 'after_accept',
    offsetMeters: { north: -620, east: 640 },
  },
  {
    displayName: 'Linh',
    bio: "My grandmother's broth takes twelve hours, and I have not found a shortcut yet.",
    paymentMethods: ['payment_app'],
    label: 'Garden window',
    instructions: 'Walk down the left of the house to the kitchen window.',
    precisionMode: 'after_accept',
    offsetMeters: { north: 300, east: -850 },
  },
  {
    displayName: 'Rosa',
    bio: 'Tortillas pressed by hand and salsas from my own chillies. Find me at the market.',
    paymentMethods: ['cash', 'card'],
    label: 'Stall 12, north gate',
    instructions: 'Yellow awning, next to the flower seller.',
    precisionMode: 'always',
    offsetMeters: { north: -900, east: -700 },
  },
  {
    displayName: 'Olena',
    bio: 'Ukrainian comfort food, folded and pinched at my kitchen table.',
    paymentMethods: ['cash', 'bank_transfer'],
    label: 'Courtyard bench',
    instructions: 'Through the arch, first bench on the right.',
    precisionMode: 'after_accept',
    offsetMeters: { north: 1400, east: 500 },
  },
  {
    displayName: 'Yusuf',
    bio: 'Charcoal grill in the back yard, bread in the oven and always too much salad.',
    paymentMethods: ['cash'],
    label: 'Back yard gate',
    instructions: 'Follow the smoke. Knock on the green gate.',
    precisionMode: 'after_accept',
    offsetMeters: { north: -300, east: 1900 },
  },
  {
    displayName: 'Hazel',
    bio: 'Early riser and sourdough keeper. I bake whatever the orchard gives me.',
    paymentMethods: ['cash', 'payment_app'],
    label: 'Bakery hatch',
    instructions: 'The hatch is on the driveway side.',
    precisionMode: 'always',
    offsetMeters: { north: 1100, east: -1700 },
  },
  {
    displayName: 'Kai',
    bio: 'Fresh, bright bowls for busy days, with fish bought that morning.',
    paymentMethods: ['card', 'payment_app'],
    label: 'Building lobby',
    instructions: 'Buzz 4B and I will come down.',
    precisionMode: 'after_accept',
    offsetMeters: { north: -2600, east: 2300 },
  },
];
