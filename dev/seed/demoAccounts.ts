export const DEMO_ACCOUNTS = [
  { email: 'sam@example.com', label: 'Sam, customer', mode: 'customer' },
  { email: 'priya@example.com', label: 'Priya, chef', mode: 'chef' },
  { email: 'marco@example.com', label: 'Marco, chef', mode: 'chef' },
  { email: 'morgan@example.com', label: 'Morgan, moderator', mode: 'customer' },
] as const;

export function getDemoEmail(displayName: string): string {
  return `${displayName.toLowerCase()}@example.com`;
}
