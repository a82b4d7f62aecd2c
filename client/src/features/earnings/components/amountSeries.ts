/** The amounts that a bar stacks, from the bottom up. */
export const AMOUNT_SERIES = [
  { status: 'paid', fillClass: 'bg-primary' },
  { status: 'pending', fillClass: 'bg-star' },
  { status: 'disputed', fillClass: 'bg-danger' },
] as const;
