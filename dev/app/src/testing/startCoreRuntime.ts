import type { KeyValueStorage, TokenStorage } from '@sameway/client/src/ports/Storage';
import type { Transport } from '@sameway/client/src/ports/Transport';
import type { CoreRuntime } from '@sameway/client/src/runtime/AppRuntime';
import { createCoreRuntime } from '@sameway/client/src/runtime/createCoreRuntime';
import type { TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createMemoryStorage, createMemoryTokenStorage, TOKENS } from './memoryStorage';

type Options = { transport: Transport; tokenStorage?: TokenStorage; storage?: KeyValueStorage };

/** Launches a signed-in runtime without views for one node:test test. */
export const startCoreRuntime = async (context: TestContext, options: Options): Promise<CoreRuntime> => {
  const runtime = createCoreRuntime({
    tokenStorage: createMemoryTokenStorage(TOKENS),
    storage: createMemoryStorage(),
    ...options,
  });
  context.after(runtime.stop);
  await runtime.session.whenRestored;
  await setImmediate();
  return runtime;
};
