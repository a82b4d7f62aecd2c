import type { Database } from '../../ports/Database';
import type { EventPublisher } from '../../ports/EventPublisher';
import type { Logger } from '../../ports/Logger';
import type { PhotoEncoder } from '../../ports/PhotoEncoder';
import type { SmsSender } from '../../ports/SmsSender';
import type { TimeProvider } from '../../ports/TimeProvider';
import type { Credentials } from '../auth/credentials';

export type AccountDependencies = {
  database: Database;
  time: TimeProvider;
  events: EventPublisher;
  logger: Logger;
  sms: SmsSender;
  photoEncoder: PhotoEncoder;
  credentials: Credentials;
  publicUrl: string;
  /** Withdraws a pending offer, and rejects with `ride_active` while the user drives a ride. */
  takeDriverOffline: (userId: string) => Promise<void>;
};
