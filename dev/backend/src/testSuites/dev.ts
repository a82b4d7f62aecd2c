import { runTestFiles } from '../testing/runTestFiles';

await runTestFiles({ directories: ['dev'] });
