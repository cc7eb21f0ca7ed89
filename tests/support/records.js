export const design = (index, changes) => ({
  id: `design-${index}`,
  name: `Design ${index}`,
  mode: 'astable',
  chipId: 'NE555',
  vcc: 9,
  r1: 1000,
  r2: 10_000,
  c: 10e-6,
  series: 'none',
  createdAt: 1_799_200_000_000 + index,
  updatedAt: 1_799_200_000_000 + index,
  ...changes,
});

export const designs = (count) => Array.from({ length: count }, (_, index) => design(index));

export const capacitor = (value, quantity = 1) => ({
  id: `cap-${value}`,
  value,
  quantity,
  dielectric: 'film',
  createdAt: 1,
});

export const PRO = { isPro: true, proReceiptId: 'receipt' };

export const AWKWARD_NAMES = [
  '=1+1',
  '@SUM(A1)',
  '<b>',
  '../x',
  'Luz 💡 ñ',
  'a\n.end',
  '"q", \'r\'; {x} $t(chip.label)',
  '*ng_script',
  '* ng_script_with_params',
  'tail \\\\',
];
