const { default: DefaultSequencer } = require('@jest/test-sequencer');

const loadsWholeApp = (test) => test.path.endsWith('everyScreen.test.tsx');

/**
 * Starts with the file that loads the whole app, once per preset. With an empty cache, two workers that start
 * under the same preset would both transform every module.
 */
module.exports = class EveryScreenFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => loadsWholeApp(second) - loadsWholeApp(first));
  }
};
