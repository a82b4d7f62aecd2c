import type { CarMap } from './carMap';
import { getElement, renderTripView } from './dom';
import type { PageData } from './pageData';
import { getPosition } from './tripUpdates';
import { createTripView, type MapStatus } from './tripView';
import { watchTrip, type TripSnapshot } from './watchTrip';

const pageDataElement = getElement('page-data');
const pageData = JSON.parse(pageDataElement.getAttribute('content') ?? '') as PageData;
pageDataElement.remove();

let snapshot: TripSnapshot;
let mapStatus: MapStatus = 'loading';
let carMap: CarMap | null = null;
let mapLoading: Promise<void> | undefined;

const setMapStatus = (status: MapStatus): void => {
  mapStatus = status;
  renderPage();
};

// MapLibre is most of the page's weight, so the status is live before it has loaded.
const loadMap = async (): Promise<void> => {
  try {
    const { createCarMap } = await import('./carMap');
    const position = getPosition(snapshot.trip);
    if (position) carMap = createCarMap({ pageData, position, onStatus: setMapStatus });
    else mapLoading = undefined;
    renderPage();
  } catch {
    setMapStatus('unavailable');
  }
};

const renderPage = (): void => {
  const view = createTripView({ ...snapshot, mapStatus, positionMaxAgeMs: pageData.positionMaxAgeMs });
  renderTripView(view);

  const position = getPosition(snapshot.trip);
  if (position) {
    mapLoading ??= loadMap();
    carMap?.showCar(position, view.carLabel);
  } else if (view.states.status === 'ended') {
    carMap?.remove();
    carMap = null;
  }
};

watchTrip(pageData, (nextSnapshot) => {
  snapshot = nextSnapshot;
  renderPage();
});
