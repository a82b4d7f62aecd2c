import type { Database } from '../../ports/Database';
import type { EventPublisher } from '../../ports/EventPublisher';
import type { Logger } from '../../ports/Logger';
import type { PushSender } from '../../ports/PushSender';
import type { RoutingService } from '../../ports/RoutingService';
import type { TimeProvider } from '../../ports/TimeProvider';
import type { CityCatalog } from '../cities/cityCatalog';
import type { DriverIndex } from '../dispatch/driverIndex';

export type RideDependencies = {
  database: Database;
  time: TimeProvider;
  routing: RoutingService;
  events: EventPublisher;
  push: PushSender;
  logger: Logger;
  cityCatalog: CityCatalog;
  driverIndex: DriverIndex;
  publicUrl: string;
};
