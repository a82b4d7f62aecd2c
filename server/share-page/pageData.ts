import type { SharedTrip } from '@sameway/contracts';
import type { StyleSpecification } from 'maplibre-gl';

/** A MapLibre style, or its URL, for each color scheme. */
export type MapStyles = Record<'light' | 'dark', StyleSpecification | string>;

/**
 * What the server embeds in the page. It carries two constants of the contracts, because importing
 * them would add every zod schema to the bundle.
 */
export type PageData = {
  token: string;
  /** Null when the server could not load the trip. */
  trip: SharedTrip | null;
  socketNamespace: string;
  positionMaxAgeMs: number;
  mapStyles: MapStyles;
  mapWorkerUrl: string;
};
