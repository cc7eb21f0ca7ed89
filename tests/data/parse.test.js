import * as fc from 'fast-check';
import { STARTING_REVERSE } from '../../src/data/forms/reverse';
import { CAPACITOR, controlRule, RESISTOR, supplyRule } from '../../src/data/forms/rules';
import { readSignal } from '../../src/data/forms/signal';
import { TOPOLOGIES } from '../../src/data/circuits/table';
import { CHIPS } from '../../src/data/parts/chips';
import {
  entryOf,
  fromKeypad,
  readField,
  settledEntry,
  textUnder,
  typedEntry,
} from '../../src/data/values/entry';
import { formatClock, formatPart, formatResult, unbroken } from '../../src/data/values/format';
import { numberIn } from '../../src/data/values/parse';
import cases from '../fixtures/typed-values.json';

const SIGNED = ['temperature', 'tempco', 'percent'];
const TYPED = ['resistance', 'capacitance', 'voltage', 'frequency', 'time', 'count', ...SIGNED];

const ruleFor = (quantity) => ({
  quantity,
  min: SIGNED.includes(quantity) ? -1e9 : 1e-15,
  max: 1e12,
});

/** The value, `empty`, or the problem's code. */
function read(text, quantity, mark = '.') {
  const reading = readField({ text, mark }, ruleFor(quantity));
  return reading.value ?? reading.problem?.code ?? reading.kind;
}

test.each(cases)(
  '$quantity "$text" in $locale gives $expect',
  ({ quantity, locale, text, expect: expected }) => {
    const result = read(text, quantity, locale === 'es' ? ',' : '.');
    if (expected === 'error') expect(['unit', 'notNumber', 'separators', 'tooLow']).toContain(result);
    else expect(result).toBe(expected);
  },
);

describe.each([
  [
    'resistance',
    {
      '4K7': 4700,
      '4k7Ω': 4700,
      '4k7 ohms': 4700,
      '4.7 k\u2126': 4700,
      R47: 0.47,
      '1Meg': 1e6,
      '2,2 megohms': 2.2e6,
    },
  ],
  [
    'resistance',
    {
      '10 kilohms': 1e4,
      '330 ohmios': 330,
      '1,000,000': 1e6,
      '1,000.5k': 1000500,
      "10'000": 1e4,
      '10\u202f000': 1e4,
    },
  ],
  [
    'resistance',
    {
      '４．７ｋ': 4700,
      '\u200e10k\n': 1e4,
      '+1k': 1000,
      '5.': 5,
      '4.7e3': 4700,
      '0,470k': 470,
      '1 000,500': 1000.5,
    },
  ],
  [
    'resistance',
    {
      '10³': 'unit',
      '1/2k': 'unit',
      '4k7k': 'unit',
      '4.7k7': 'unit',
      '0x10': 'unit',
      NaN: 'notNumber',
    },
  ],
  [
    'resistance',
    {
      '1,00,0k': 'separators',
      '1 2k': 'separators',
      '4700,000': 'ambiguous',
      '1e999': 'tooHigh',
      ['1'.repeat(41)]: 'tooLong',
    },
  ],
  [
    'resistance',
    {
      '1e': 'unfinished',
      '1e-': 'unfinished',
      '.': 'unfinished',
      '-': 'unfinished',
      '10 0': 'unfinished',
      '4.7 oh': 'unfinished',
    },
  ],
  [
    'capacitance',
    {
      10: 10e-6,
      '4u7': 4.7e-6,
      '4µ7F': 4.7e-6,
      n47: 0.47e-9,
      '10UF': 10e-6,
      '10 MFD': 10e-6,
      '10 mfd.': 10e-6,
      '100 mmf': 1e-10,
    },
  ],
  [
    'capacitance',
    {
      '10uF 16V': 10e-6,
      '10uF16V': 10e-6,
      '100n/50VDC': 1e-7,
      '47 µF, 6.3 V': 47e-6,
      '1nF (1kV)': 1e-9,
      '16V 10uF': 10e-6,
    },
  ],
  [
    'capacitance',
    {
      '4,700pF': 4.7e-9,
      '4,700nF': 'ambiguous',
      '10MF': 'ambiguous',
      '10uF/': 'unfinished',
      '4,7V': 'unit',
      '10uF X7R': 'unit',
    },
  ],
  [
    'resistance',
    {
      '10k 5%': 1e4,
      '10k±1%': 1e4,
      '10kΩ5%': 1e4,
      '330R ½W': 330,
      '10k 1% 0.25W': 1e4,
      '10k, 5 %, 1/4 watt': 1e4,
      '470 1/2W': 470,
      '10KJ': 1e4,
      '4K7K': 4700,
      '10k 1/': 'unfinished',
      '10k 5V': 'unit',
      '10k 5% x': 'unit',
    },
  ],
  [
    'capacitance',
    {
      101: 1e-10,
      107: 1e-4,
      100: 1e-4,
      108: 108e-6,
      144: 144e-6,
      '104m': 1e-7,
      '1H104Z': 1e-7,
      '104J100V': 1e-7,
      '224K 63': 2.2e-7,
      '104 10%': 1e-7,
      '104n': 104e-9,
      '100nK63': 1e-7,
      '4n7J': 4.7e-9,
      '10uF ±20% 16V': 1e-5,
      '2A': 'unfinished',
      '-104': 'tooLow',
    },
  ],
  ['frequency', { '3000 rpm': 50, '90 ppm': 1.5 }],
  ['tempco', { '±100': 100, '+/-30 ppm/°C': 30 }],
  ['voltage', { '5 volts': 5, '12VDC': 12, '3300 mV': 3.3, '3,300': 'ambiguous', '9A': 'unit' }],
  [
    'frequency',
    {
      '38k': 38e3,
      '1,000': 1000,
      '1M': 1e6,
      '2 Mhz': 2e6,
      '1 mhz': 'ambiguous',
      '1m': 'ambiguous',
      '32k768': 32768,
    },
  ],
  [
    'time',
    {
      '10 MS': 0.01,
      '1,5 h': 5400,
      '10 minutos': 600,
      '30 seg': 30,
      '5m': 'ambiguous',
      '1h30': 5400,
      '1h 5m 3s': 3903,
      '2\u00a0min 45\u00a0s': 165,
      '1:30:00': 5400,
      '30 s 2 min': 'unit',
      '1e3s': 1000,
    },
  ],
  ['temperature', { 0: 0, '-0': 0, '−40 °C': -40, '25ºC': 25, '77 °F': 'unit' }],
  ['percent', { '±5%': 5, '+/- 10 %': 10 }],
  ['count', { '10,000': 1e4, '10k': 1e4, 2.5: 'notWhole' }],
])('%s', (quantity, expected) => {
  test.each(Object.entries(expected))('%j reads as %p', (text, value) =>
    expect(read(text, quantity)).toBe(value),
  );
});

test.each([
  ['9100000', 'resistance', '9.1 MΩ'],
  ['0.0033', 'capacitance', '3.3 nF'],
  ['104', 'capacitance', '100 nF'],
  ['10min', 'time', '10 min'],
  ['40 bpm', 'frequency', '40 bpm'],
  ['+-30', 'tempco', '±30 ppm/°C'],
  ['10kk', 'resistance', '10kk'],
])('%s as a %s rests as %s', (text, quantity, rested) => {
  expect(settledEntry({ text, mark: '.' }, ruleFor(quantity)).text).toBe(rested);
});

test('a unit key takes the number from any text', () => {
  const numbers = ['4.7', '4k7', '10 kΩ', '104', '5,000', '', 'k'].map((text) =>
    numberIn({ text, mark: '.' }),
  );
  expect(numbers).toEqual(['4.7', '4.7', '10', '104', '5,000', '', '']);
});

test('text waits only while more keys could make it valid', () => {
  const supply = supplyRule(CHIPS.NE555);
  const drafts = [
    ['1', supply],
    ['20', supply],
    ['22000', CAPACITOR],
    ['99999999', RESISTOR],
    ['1e', RESISTOR],
    ['x', RESISTOR],
  ];
  expect(drafts.map(([text, rule]) => typedEntry(text, '.', rule).draft === 'waiting')).toEqual([
    true,
    false,
    true,
    false,
    true,
    false,
  ]);
});

test('the keypad’s own mark is a decimal mark in any language', () => {
  expect(read(fromKeypad('2,200', ',', '.'), 'capacitance')).toBe(2.2e-6);
  expect(read(fromKeypad('2.200', '.', ','), 'capacitance', ',')).toBe(2.2e-6);
  expect(read(fromKeypad('1,000.5', ',', '.'), 'resistance')).toBe(1000.5);
});

test('a number is joined to its unit, and to no other word', () => {
  expect(
    unbroken('Use 2 V to 4.7 kΩ, 50 %, 2 min 5 s, 3 seconds, 7 mA y 5 sí').replaceAll('\u00a0', '_'),
  ).toBe('Use 2_V to 4.7_kΩ, 50_%, 2_min 5_s, 3 seconds, 7_mA y 5 sí');
});

test('the limits themselves are allowed', () => {
  const kind = (text, rule) => readField({ text, mark: '.' }, rule).kind;
  const [r, c, control] = [RESISTOR, CAPACITOR, controlRule(CHIPS.TLC555, 3.3)];
  const allowed = [
    kind('1', r),
    kind('10M', r),
    kind('100p', c),
    kind('10000u', c),
    kind('0.33', control),
    kind('2.97', control),
  ];
  const refused = [
    kind('0.99', r),
    kind('10.1M', r),
    kind('99p', c),
    kind('10001u', c),
    kind('0', control),
    kind('2.98', control),
  ];
  expect(new Set(allowed)).toEqual(new Set(['value']));
  expect(new Set(refused)).toEqual(new Set(['problem']));
});

const signal = (rate, duty = '') =>
  readSignal(
    { ...STARTING_REVERSE, rate: { text: rate, mark: '.' }, duty: { text: duty, mark: '.' } },
    TOPOLOGIES.classic,
  );
const target = (text) => signal(text).value;

test('a prefix alone never switches the quantity', () => {
  expect(target('100u')).toMatchObject({ quantity: 'frequency', value: 1e-4 });
  expect([signal('100n'), signal('100p'), signal('1k', '100u')].map(({ kind }) => kind)).toEqual(
    Array(3).fill('invalid'),
  );
  expect([target('100us').quantity, target('100 ns').quantity]).toEqual(['time', 'time']);
});

test('a duty may be empty, a percentage, or a high time shorter than the period', () => {
  expect(['', '7.5', '1.5 ms'].map((duty) => signal('50', duty).value.duty)).toEqual([
    undefined,
    { quantity: 'percent', value: 7.5 },
    { quantity: 'time', value: 0.0015 },
  ]);
  expect([signal('50', '20 ms').kind, signal('50', '0').kind]).toEqual(['invalid', 'invalid']);
});

test('an oscillator target may be a frequency or a period', () => {
  expect(target('38k')).toMatchObject({ quantity: 'frequency', value: 38e3 });
  expect(target('20 ms')).toMatchObject({ quantity: 'time', value: 0.02 });
  expect(target('2 h')).toMatchObject({ quantity: 'time', value: 7200 });
});

const marks = fc.constantFrom('.', ',');
const typedText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'00123459.,., -+ekKMmunpµRΩFVHzs/') }),
);

test('any text gives a finite value, nothing, or a named problem', () => {
  const codes = [
    'empty',
    'tooLong',
    'notNumber',
    'separators',
    'unfinished',
    'notWhole',
    'unit',
    'ambiguous',
    'tooLow',
    'tooHigh',
  ];
  const check = (text, quantity, mark) => {
    const result = read(text, quantity, mark);
    expect(Number.isFinite(result) || codes.includes(result)).toBe(true);
  };
  fc.assert(fc.property(typedText, fc.constantFrom(...TYPED), marks, check), { numRuns: 3000 });
});

test('a change of language keeps what any text reads as', () => {
  const check = (text, quantity) => {
    const before = read(text, quantity, '.');
    fc.pre(typeof before === 'number');
    expect(read(textUnder({ text, mark: '.' }, ','), quantity, ',')).toBe(before);
  };
  const numeric = fc.stringMatching(/^[0-9]{0,4}[.,]?[0-9]{0,3}[.,]?[0-9]{0,3}[kun]?$/);
  fc.assert(fc.property(numeric, fc.constantFrom('resistance', 'capacitance', 'voltage'), check));
});

test('formatted and rewritten values read back exactly', () => {
  const exponents = {
    resistance: [-2, 3],
    capacitance: [-13, -6],
    voltage: [-3, -2],
    frequency: [-7, 3],
    time: [-10, 1],
  };
  const check = (quantity, digits, position, mark, style) => {
    const [min, max] = exponents[quantity];
    const value = Number(`${digits}e${min + (position % (max - min + 1))}`);
    expect(read(formatPart(value, quantity, { mark, units: style }), quantity, mark)).toBe(value);
    const shown = formatResult(value, quantity, { mark, units: style });
    // Four digits of minutes or hours are not four digits of seconds.
    if (/ (min|h)$/.test(shown)) expect(read(shown, quantity, mark) / value).toBeCloseTo(1, 3);
    else expect(read(shown, quantity, mark)).toBe(value);
    expect(read(textUnder(entryOf(value, quantity), mark), quantity, mark)).toBe(value);
  };
  const quantities = fc.constantFrom(...Object.keys(exponents));
  fc.assert(
    fc.property(
      quantities,
      fc.integer({ min: 1, max: 9999 }),
      fc.nat(),
      marks,
      fc.constantFrom('prefixed', 'base'),
      check,
    ),
  );
});

test('results show four digits, and parts no trailing zeros', () => {
  const english = { mark: '.', units: 'prefixed' };
  expect(formatResult(6870, 'frequency', english)).toBe('6.870 kHz');
  expect(formatResult(6870, 'frequency', { ...english, units: 'base' })).toBe('6870 Hz');
  expect(formatResult(999.96, 'frequency', english)).toBe('1.000 kHz');
  expect(formatPart(4700, 'resistance', { ...english, mark: ',' })).toBe('4,7 kΩ');
  expect(formatPart(4.7e-3, 'capacitance', english)).toBe('4700 µF');
  expect([NaN, Infinity, null].map((value) => formatResult(value, 'time', english))).toEqual(['—', '—', '—']);
  expect([119, 599.7, 3599.8, 5430].map(formatClock)).toEqual([
    undefined,
    '10 min 0 s',
    '1 h 0 min',
    '1 h 31 min',
  ]);
});
