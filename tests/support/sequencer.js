const { default: Sequencer } = require('@jest/test-sequencer');

const isLong = ({ path }) => /flows|styles|solving|netlist|mistakes/.test(path);

/** With no earlier run to go by, Jest starts the largest files first, and the longest tests here are in small ones. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isLong(b) - isLong(a));
  }
};
