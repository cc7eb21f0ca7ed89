import type { Translated } from '../../../types/words';

export const en = {
  tolerance: {
    rTolPct: 'R tolerance',
    cTolPct: 'C tolerance',
    tempMin: 'Coldest',
    tempMax: 'Hottest',
    tcRppm: 'R tempco',
    tcCppm: 'C tempco',
    runs: 'Monte Carlo runs',
    run: 'Run analysis',
    progress: 'Progress',
    corners: 'Worst-case corners',
    min: 'Minimum',
    max: 'Maximum',
    conditions:
      'R ±{{r}} at ±{{tcR}}, C ±{{c}} at {{tcC}}, and the {{chip}}’s own ±{{error}}, from {{from}} to {{to}}.',
    stalled:
      '{{corners}} of {{total}} corners stall, and {{stalled}} of {{runs}} runs. The duty and the histogram cover the rest.',
    stalls: 'stalls',
    histogram: 'Monte Carlo, {{runs}} runs',
    tornado: 'Sensitivity',
    tornadoKey: 'Solid: the part at its maximum. Hollow: at its minimum.',
    drift: 'Thermal drift',
    driftValue: '{{figure}}: {{change}} per °C',
    potTolPct: 'P tolerance',
    potCondition: 'P ±{{p}}, with its wiper where it is now.',
    nominal: 'Nominal',
    span: '{{min}} to {{max}}',
    runsAgain: 'runs',
    bothWays: 'C drifts either way (±)',
    marked: 'This uses C’s marked {{marked}}, not the measured {{measured}}.',
  },
} as const;

export const es: Translated<typeof en> = {
  tolerance: {
    rTolPct: 'Tolerancia de R',
    cTolPct: 'Tolerancia de C',
    tempMin: 'Temp. mínima',
    tempMax: 'Temp. máxima',
    tcRppm: 'Coef. térmico de R',
    tcCppm: 'Coef. térmico de C',
    runs: 'Pruebas de Montecarlo',
    run: 'Analizar',
    progress: 'Progreso',
    corners: 'Casos extremos',
    min: 'Mínimo',
    max: 'Máximo',
    conditions:
      'R ±{{r}} con ±{{tcR}}, C ±{{c}} con {{tcC}} y el ±{{error}} del propio {{chip}}, de {{from}} a {{to}}.',
    stalled:
      'Se detienen {{corners}} de {{total}} casos extremos y {{stalled}} de {{runs}} pruebas. El ciclo y el histograma cubren el resto.',
    stalls: 'se detiene',
    histogram: 'Montecarlo, {{runs}} pruebas',
    tornado: 'Sensibilidad',
    tornadoKey: 'Barra llena: la pieza en su máximo. Hueca: en su mínimo.',
    drift: 'Deriva térmica',
    driftValue: '{{figure}}: {{change}} por °C',
    potTolPct: 'Tolerancia de P',
    potCondition: 'P ±{{p}}, con el cursor donde está ahora.',
    nominal: 'Nominal',
    span: 'de {{min}} a {{max}}',
    runsAgain: 'funciona',
    bothWays: 'C deriva en ambos sentidos (±)',
    marked: 'Aquí se usan los {{marked}} marcados en C, no los {{measured}} medidos.',
  },
};
