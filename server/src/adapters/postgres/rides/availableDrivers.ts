import type { AvailabilityRepository, AvailableDriver } from '../../../ports/PresenceRepositories';
import type { SqlClient } from '../sqlClient';

export const AVAILABLE_DRIVERS = `driver_availability availability
  JOIN users ON users.id = availability.driver_id AND users.suspended_at IS NULL
    AND NOT EXISTS (SELECT FROM rides WHERE rides.driver_id = users.id AND rides.ended_at IS NULL)
  JOIN vehicles ON vehicles.driver_id = availability.driver_id`;

export const HAS_PENDING_OFFER = `EXISTS (
  SELECT FROM offers WHERE offers.driver_id = availability.driver_id AND offers.response = 'pending')`;

const LOCATED_DRIVERS = `${AVAILABLE_DRIVERS}
  JOIN positions ON positions.user_id = availability.driver_id AND recorded_at > $1`;

// A row's xmin is the transaction that wrote it, so the revision changes with any column of a driver.
const REVISION = `concat_ws(' ', availability.driver_id,
  availability.xmin, users.xmin, vehicles.xmin, positions.xmin, ${HAS_PENDING_OFFER})`;

const SELECT_REVISIONS = `SELECT coalesce(json_agg(${REVISION}), '[]') AS revisions FROM ${LOCATED_DRIVERS}`;

const SELECT_DRIVERS = `
  SELECT ${REVISION} AS revision, availability.driver_id, listing_id, destination_filter, display_name,
    rating_avg, rating_count, class, make, model, colour, lat, lng, heading,
    round(date_part('epoch', recorded_at) * 1000) AS recorded_at_ms,
    round(date_part('epoch', last_ride_ended_at) * 1000) AS last_ride_ended_at_ms,
    ${HAS_PENDING_OFFER} AS has_pending_offer
  FROM ${LOCATED_DRIVERS} WHERE availability.driver_id = ANY($2)`;

type DriverRow = AvailableDriver & { revision: string };

const getDriverId = (revision: string): string => revision.slice(0, revision.indexOf(' '));

/** Reads only the drivers who have changed since the previous call: about one in five each second. */
export const createAvailableDriverReader = (
  sql: SqlClient,
): AvailabilityRepository['listAvailableDrivers'] => {
  let driversByRevision = new Map<string, DriverRow>();

  return async (positionRecordedAfter) => {
    const row = await sql.queryRow<{ revisions: string[] }>(SELECT_REVISIONS, [positionRecordedAfter]);
    const drivers: DriverRow[] = [];
    const changedIds: string[] = [];
    for (const revision of row?.revisions ?? []) {
      const driver = driversByRevision.get(revision);
      if (driver) drivers.push(driver);
      else changedIds.push(getDriverId(revision));
    }
    const allDrivers = drivers.concat(
      await sql.queryRows<DriverRow>(SELECT_DRIVERS, [positionRecordedAfter, changedIds]),
    );
    driversByRevision = new Map(allDrivers.map((driver) => [driver.revision, driver]));
    return allDrivers;
  };
};
