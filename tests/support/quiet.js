import { format } from 'node:util';

// A warning or an error is still printed, and also fails the test in which it came.
const printed = [];
for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (...parts) => {
    printed.push(format(...parts));
    print(...parts);
  };
}

const expectQuiet = () => expect(printed.splice(0)).toEqual([]);
afterEach(expectQuiet);
afterAll(expectQuiet);
