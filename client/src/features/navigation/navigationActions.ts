import { router } from 'expo-router';

type StackState = {
  /** The routes that the guards allow. The first is the start screen. */
  routeNames: readonly string[];
  routes: readonly { name: string; params?: { id?: unknown } }[];
};

let stack: StackState = { routeNames: [], routes: [] };

/** RootStack reports each change, so that an action can return to a ride that is already open. */
export const recordStackState = (state: StackState): void => {
  stack = state;
};

/** The router applies actions on its next render, and a second action before then must see the first. */
const expectRoutes = (routes: StackState['routes']): void => {
  stack = { ...stack, routes };
};

const pushRideScreen = (rideId: string, screenName: string): void => {
  router.push(screenName === 'index' ? `/ride/${rideId}` : `/ride/${rideId}/${screenName}`);
  expectRoutes([...stack.routes, { name: `ride/[id]/${screenName}`, params: { id: rideId } }]);
};

const findRideRouteIndex = (rideId: string, screenName: string): number =>
  stack.routes.findIndex((route) => route.name === `ride/[id]/${screenName}` && route.params?.id === rideId);

/** Returns false when the screen is not in the stack. */
const returnToRideScreen = (rideId: string, screenName: string): boolean => {
  const routeIndex = findRideRouteIndex(rideId, screenName);
  if (routeIndex === -1) return false;
  const coveringRouteCount = stack.routes.length - 1 - routeIndex;
  if (coveringRouteCount > 0) router.dismiss(coveringRouteCount);
  expectRoutes(stack.routes.slice(0, routeIndex + 1));
  return true;
};

export const isRideOpen = (rideId: string): boolean =>
  ['index', 'chat', 'share'].some((screenName) => findRideRouteIndex(rideId, screenName) !== -1);

export const goHome = (): void => {
  if (stack.routes.length > 1) router.dismissTo('/');
  else router.navigate('/');
  expectRoutes([{ name: '(tabs)' }]);
};

/** Without history, as after a deep link, opens the start screen. */
export const goBack = (): void => {
  if (router.canGoBack()) router.back();
  else router.replace(`/${stack.routeNames[0] ?? ''}`);
};

/** Back from the ride leads to Home, never to the screens that requested it. */
export const openRide = (rideId: string): void => {
  if (returnToRideScreen(rideId, 'index')) return;
  goHome();
  pushRideScreen(rideId, 'index');
};

export const openRideChat = (rideId: string): void => {
  if (returnToRideScreen(rideId, 'chat')) return;
  openRide(rideId);
  pushRideScreen(rideId, 'chat');
};

export const openRideCompletion = (rideId: string): void => {
  if (returnToRideScreen(rideId, 'complete')) return;
  goHome();
  pushRideScreen(rideId, 'complete');
};
