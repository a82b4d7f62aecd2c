import { startPeriodicTask } from '@sameway/server/adapters/system/startPeriodicTask';
import { STEP_SECONDS } from './car';
import { createSimulation, type SimulationOptions } from './createSimulation';

/** Runs the simulated drivers and rider in real time. Stop them before the server. */
export const startSimulation = async (options: SimulationOptions): Promise<{ stop: () => Promise<void> }> => {
  const simulation = await createSimulation(options);
  const stopFunctions = simulation.users.map(({ name, runStep }) =>
    startPeriodicTask({ name, intervalMs: STEP_SECONDS * 1000, run: runStep, logger: options.logger }),
  );

  return {
    stop: async () => {
      await Promise.all(stopFunctions.map((stopTask) => stopTask()));
      await simulation.close();
    },
  };
};
