import type { TripView } from './tripView';

export const getElement = (id: string): HTMLElement => {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with the id ${id}`);
  return element;
};

export const renderTripView = ({ states, texts, vehicleColor, externalMapUrl }: TripView): void => {
  Object.assign(document.body.dataset, states);
  for (const [name, text] of Object.entries(texts)) {
    for (const element of document.querySelectorAll(`[data-text="${name}"]`)) {
      // Writing the same text again would repeat a screen reader's announcement and clear the selection.
      if (element.textContent !== text) element.textContent = text;
    }
  }
  getElement('vehicle-artwork').setAttribute('fill', vehicleColor);
  getElement('external-map').setAttribute('href', externalMapUrl);
};
