import { runTestFiles } from '../testing/runTestFiles';

await runTestFiles({
  directories: ['server'],
  excludedDirectories: ['server/test/faults', 'server/test/rides'],
});
