import type { Order, OrderStatus } from '@porchplate/contract';
import type { DemoWorld } from './demoWorld';
import { advanceOrder, createOrder } from './orderSteps';

export interface DemoOrder {
  customerName: string;
  chefName: string;
  dishName: string;
  status: OrderStatus;
  quantity?: number;
  note?: string;
  windowIndex?: number;
  isCheckedIn?: boolean;
  /** Alternately from the chef and the customer. */
  messages?: string[];
}

const PANEER = { chefName: 'Priya', dishName: 'Paneer butter masala' };
const CHOLE = { chefName: 'Priya', dishName: 'Chole with puri' };
const LASAGNE = { chefName: 'Marco', dishName: 'Lasagne al forno' };
const RISOTTO = { chefName: 'Marco', dishName: 'Mushroom risotto' };

export const CURRENT_ORDERS: DemoOrder[] = [
  {
    customerName: 'Sam',
    ...LASAGNE,
    quantity: 2,
    status: 'preparing',
    messages: ['Just going in the oven now.', 'Lovely, I will walk over.', 'See you soon!'],
  },
  { customerName: 'Sam', chefName: 'Hazel', dishName: 'Country sourdough loaf', status: 'accepted', windowIndex: 1 },
  { customerName: 'Sam', chefName: 'Linh', dishName: 'Mapo tofu', status: 'requested', windowIndex: 1 },
  {
    customerName: 'Dana',
    ...PANEER,
    quantity: 3,
    status: 'requested',
    note: 'Walnut allergy. Is it only cashew in the gravy?',
  },
  { customerName: 'Theo', ...PANEER, status: 'ready', isCheckedIn: true },
  { customerName: 'Imani', ...PANEER, quantity: 2, status: 'preparing' },
  { customerName: 'Jonas', ...PANEER, quantity: 3, status: 'accepted' },
  { customerName: 'Wen', ...CHOLE, quantity: 2, status: 'accepted', note: 'Extra onion, please.' },
  { customerName: 'Carla', ...CHOLE, status: 'handed_over' },
  { customerName: 'Noor', ...LASAGNE, quantity: 3, status: 'requested' },
  { customerName: 'Felix', ...RISOTTO, status: 'ready' },
  { customerName: 'Ada', ...RISOTTO, quantity: 2, status: 'accepted' },
];

/** The accepted one is never collected, and so becomes a no-show. */
export const PAST_ORDERS: DemoOrder[] = [
  { customerName: 'Sam', chefName: 'Yusuf', dishName: 'Mixed kebab platter', status: 'accepted' },
  { customerName: 'Sam', chefName: 'Rosa', dishName: 'Carne asada tacos', status: 'declined' },
  { customerName: 'Sam', chefName: 'Olena', dishName: 'Potato dumplings', status: 'cancelled' },
  { customerName: 'Sam', chefName: 'Linh', dishName: 'Beef pho', quantity: 2, status: 'completed' },
];

/** Undefined when someone has since unpublished or deleted the dish. */
export async function createDemoOrder(world: DemoWorld, demoOrder: DemoOrder, now: Date): Promise<Order | undefined> {
  const { chefName, dishName, status, quantity = 1, note, windowIndex = 0, messages = [] } = demoOrder;
  const chef = world.getUser(chefName);
  const customer = world.getUser(demoOrder.customerName);
  const listing = await world.findListing(chefName, dishName, now);
  const window = listing?.windows[windowIndex];
  if (!listing || !window || window.remainingPortions < quantity) {
    return undefined;
  }

  const order = await createOrder(customer, listing, { windowId: window.id, quantity, note });
  const path = `/orders/${order.id}`;
  if (status === 'declined') {
    await chef.api.post(`${path}/decline`, { reason: 'So sorry, the grill is playing up today.' });
  } else if (status === 'cancelled') {
    await customer.api.post(`${path}/cancel`);
  } else {
    await advanceOrder({ chef, customer }, order, status);
  }
  if (demoOrder.isCheckedIn) {
    await customer.api.post(`${path}/check-in`);
  }
  for (const [index, body] of messages.entries()) {
    await (index % 2 === 0 ? chef : customer).api.post(`${path}/messages`, { body });
  }
  return order;
}
