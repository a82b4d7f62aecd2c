import type { Position, SharedTrip, VehicleClass } from '@sameway/contracts';
// The package root would add every zod schema to the bundle.
import { findVehicleColourHex, formatVehicle, VEHICLE_SHAPES } from '@sameway/contracts/vehicleAppearance';
import { getPosition } from './tripUpdates';

const JUST_NOW_SECONDS = 10;

export type MapStatus = 'loading' | 'ready' | 'unavailable';
type Signal = 'live' | 'stale' | 'reconnecting';

export type TripViewInput = {
  trip: SharedTrip | null;
  serverNowMs: number;
  positionMaxAgeMs: number;
  isReconnecting: boolean;
  mapStatus: MapStatus;
};

type Heading = { title: string; subtitle: string };

/** Everything that varies on the page. The server fills the templates with it, and the browser updates the DOM. */
export type TripView = {
  /** The `data-*` attributes of the body, by which the style sheets select what to show. */
  states: {
    status: SharedTrip['status'] | 'unknown';
    signal: Signal;
    vehicle: VehicleClass | 'none';
    map: MapStatus | 'empty';
  };
  /** The content of the elements whose `data-text` attribute has that name. */
  texts: Heading &
    Record<
      'signal' | 'freshness' | 'mapMessage' | 'driverName' | 'driverInitial' | 'vehicle' | 'plate',
      string
    >;
  carLabel: string;
  vehicleColor: string;
  externalMapUrl: string;
};

const SIGNAL_LABELS: Record<Signal, string> = {
  live: 'Live',
  stale: 'No signal',
  reconnecting: 'Reconnecting…',
};

const MAP_MESSAGES: Record<TripView['states']['map'], string> = {
  empty: 'The car will appear here',
  loading: 'Loading the map…',
  ready: '',
  unavailable: 'The map isn’t available',
};

const describeStatus = (status: TripView['states']['status'], driverName: string): Heading =>
  ({
    unknown: { title: 'Loading the trip', subtitle: 'We can’t reach it right now, and will keep trying.' },
    searching: { title: 'Finding a driver', subtitle: 'The ride has been requested' },
    accepted: { title: `${driverName} is on the way`, subtitle: 'Heading to the pickup point' },
    arrived: { title: `${driverName} is at the pickup`, subtitle: 'Waiting for the rider to get in' },
    in_progress: { title: 'Trip in progress', subtitle: 'Heading to the drop-off point' },
    ended: {
      title: 'Trip ended',
      subtitle: 'The ride is over, or the rider stopped sharing it. If it’s still going, ask for a new link.',
    },
  })[status];

const formatAge = (ageMs: number): string => {
  const seconds = Math.floor(ageMs / 1_000);
  if (seconds < JUST_NOW_SECONDS) return 'just now';
  if (seconds < 60) return `${seconds} s ago`;
  return seconds < 3_600 ? `${Math.floor(seconds / 60)} min ago` : `${Math.floor(seconds / 3_600)} h ago`;
};

const buildExternalMapUrl = ({ lat, lng }: Position): string =>
  `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`;

export const createTripView = (input: TripViewInput): TripView => {
  const { trip, serverNowMs, positionMaxAgeMs, isReconnecting, mapStatus } = input;
  const status = trip?.status ?? 'unknown';
  const activeTrip = trip?.status === 'ended' ? null : trip;
  const driverName = activeTrip?.driverFirstName ?? '';
  const vehicle = activeTrip?.vehicle;
  const position = getPosition(trip);
  const ageMs = position ? serverNowMs - Date.parse(position.recordedAt) : 0;
  const positionSignal = ageMs > positionMaxAgeMs ? 'stale' : 'live';
  const signal = isReconnecting ? 'reconnecting' : positionSignal;
  const map = position ? mapStatus : 'empty';

  return {
    states: { status, signal, vehicle: vehicle?.class ?? 'none', map },
    texts: {
      ...describeStatus(status, driverName),
      signal: SIGNAL_LABELS[signal],
      freshness: position ? `Updated ${formatAge(ageMs)}` : '',
      mapMessage: MAP_MESSAGES[map],
      driverName,
      driverInitial: Array.from(driverName)[0]?.toUpperCase() ?? '',
      vehicle: vehicle ? formatVehicle(vehicle) : '',
      plate: vehicle?.plate ?? '',
    },
    carLabel: position ? `${driverName}’s car` : '',
    vehicleColor: vehicle
      ? (findVehicleColourHex(vehicle.colour) ?? VEHICLE_SHAPES[vehicle.class].defaultColor)
      : 'none',
    externalMapUrl: position ? buildExternalMapUrl(position) : '',
  };
};
