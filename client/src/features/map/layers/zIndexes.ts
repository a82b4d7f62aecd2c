export const Z_INDEXES = {
  routeCasing: 2,
  route: 3,
  person: 4,
  nearbyCar: 5,
  stop: 6,
  highlightedCar: 7,
  label: 8,
};
