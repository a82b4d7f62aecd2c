import { runTestFiles } from '../testing/runTestFiles';

await runTestFiles({ directories: ['server/test/faults'] });
