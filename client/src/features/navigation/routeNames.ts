// The root stack's routes, by the guard that protects them. A route that is missing here has no guard.
// When a guard opens, the stack shows the first route of its list.

export const SIGNED_OUT_ROUTES = ['(auth)/welcome', '(auth)/phone', '(auth)/code'];

export const MAIN_ROUTES = [
  '(tabs)',
  'options',
  'ride/[id]/index',
  'ride/[id]/chat',
  'ride/[id]/share',
  'ride/[id]/complete',
  'ride/[id]/detail',
  'settings/profile',
  'settings/vehicle',
  'settings/saved-addresses',
  'settings/trusted-contacts',
  'settings/delete-account',
  'settings/about',
];

export const MODAL_ROUTES = ['(modals)/address-search', '(modals)/choose-address', '(modals)/pick-on-map'];

/** Open during onboarding too. */
export const ACCOUNT_ROUTES = ['settings/phone', 'settings/phone-code'];
