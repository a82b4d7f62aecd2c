import type { Role, VehicleClass, VehicleInput } from '@sameway/contracts';

export type Account = { phone: string; profile: { displayName: string; role: Role }; vehicle?: VehicleInput };

/** A circle whose centre lies `distanceKm` from the simulation's centre, in the direction of `heading`. */
export type CruisingArea = { distanceKm: number; heading: number; radiusKm: number };

type DriverAccount = Account & { vehicle: VehicleInput; cruisingArea: CruisingArea };

/** Sweden reserves +46 70 174 06 05 to 99 for fiction. */
export const createFictionalPhone = (suffix: number): string =>
  `+467017406${String(suffix).padStart(2, '0')}`;

const FIRST_DRIVER_PHONE_SUFFIX = 20;
const CENTRAL_AREA: CruisingArea = { distanceKm: 0, heading: 0, radiusKm: 0.35 };

const createOuterArea = (distanceKm: number, heading: number): CruisingArea => ({
  distanceKm,
  heading,
  radiusKm: 0.7,
});

type DriverRow = [
  name: string,
  vehicleClass: VehicleClass,
  colour: string,
  make: string,
  model: string,
  plate: string,
  area: CruisingArea,
];

const DRIVER_ROWS: DriverRow[] = [
  ['Amira Haddad', 'economy', 'White', 'Toyota', 'Corolla', 'RB 317 LN', CENTRAL_AREA],
  ['Jonas Weber', 'economy', 'Blue', 'Volkswagen', 'Golf', 'HT 905 KD', CENTRAL_AREA],
  ['Priya Nair', 'economy', 'Red', 'Renault', 'Clio', 'GS 264 PV', CENTRAL_AREA],
  ['Tomas Novak', 'economy', 'Silver', 'Škoda', 'Fabia', 'ZL 738 BR', CENTRAL_AREA],
  ['Elena Rossi', 'comfort', 'Black', 'Volvo', 'S60', 'NX 150 JH', CENTRAL_AREA],
  ['Marcus Bell', 'comfort', 'Grey', 'BMW', 'i4', 'PD 629 SF', CENTRAL_AREA],
  ['Yusuf Demir', 'xl', 'Silver', 'Ford', 'Galaxy', 'VK 843 RT', CENTRAL_AREA],
  ['Ingrid Holm', 'economy', 'Yellow', 'Peugeot', '208', 'JF 571 XG', createOuterArea(3.3, 58)],
  ['Kwame Mensah', 'economy', 'Grey', 'Kia', 'Ceed', 'TB 096 HZ', createOuterArea(1.6, 330)],
  ['Lucia Ortega', 'economy', 'White', 'Hyundai', 'i30', 'DN 412 VL', createOuterArea(3.8, 35)],
  ['Henrik Dahl', 'comfort', 'Blue', 'Audi', 'A6', 'SR 785 GK', createOuterArea(2.4, 50)],
  ['Mei Tanaka', 'xl', 'Black', 'Volkswagen', 'Touran', 'LH 308 NP', createOuterArea(2.6, 30)],
];

export const SIMULATED_DRIVERS: DriverAccount[] = DRIVER_ROWS.map(
  ([displayName, vehicleClass, colour, make, model, plate, cruisingArea], index) => ({
    phone: createFictionalPhone(FIRST_DRIVER_PHONE_SUFFIX + index),
    profile: { displayName, role: 'driver' },
    vehicle: { class: vehicleClass, colour, make, model, plate },
    cruisingArea,
  }),
);

export const SIMULATED_RIDER: Account = {
  phone: createFictionalPhone(10),
  profile: { displayName: 'Sofia Marin', role: 'rider' },
};
