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
    conditions: 'R ±{{r}} at {{tcR}}, C ±{{c}} at {{tcC}}, from {{from}} to {{to}}, on real parts.',
    chipError: 'The {{chip}}’s own initial error, about {{error}}, comes on top.',
    stalled:
      '{{corners}} of {{total}} corners stall, and {{stalled}} of {{runs}} runs. The figures cover the rest.',
    stalls: 'stalls',
    histogram: 'Monte Carlo, {{runs}} runs',
    tornado: 'Sensitivity',
    tornadoKey: 'Solid: the part at its maximum. Hollow: at its minimum.',
    drift: 'Thermal drift',
    driftValue: '{{figure}}: {{change}} per °C',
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
    conditions: 'R ±{{r}} con {{tcR}}, C ±{{c}} con {{tcC}}, de {{from}} a {{to}}, con piezas reales.',
    chipError: 'Hay que sumar el error inicial del propio {{chip}}, en torno al {{error}}.',
    stalled:
      'Se detienen {{corners}} de {{total}} casos extremos y {{stalled}} de {{runs}} pruebas. Las cifras cubren el resto.',
    stalls: 'se detiene',
    histogram: 'Montecarlo, {{runs}} pruebas',
    tornado: 'Sensibilidad',
    tornadoKey: 'Barra llena: la pieza en su máximo. Hueca: en su mínimo.',
    drift: 'Deriva térmica',
    driftValue: '{{figure}}: {{change}} por °C',
  },
};
