import type { Translated } from '../../../types/words';

export const en = {
  reverse: {
    rate: 'Frequency or period',
    window: 'Tolerance window',
    aim: 'Aim at',
    series: 'Series',
    junkboxOnly: 'Use junkbox only for C',
    emptyJunkbox: 'Your junkbox has no capacitors in stock.',
    toJunkbox: 'Open the Junkbox',
    hint: 'Tap a row to load it into the Designer.',
    none: 'Nothing falls within the window. These come closest.',
    error: 'Error {{error}}',
    outOfTolerance: 'Out of tolerance',
    withDiode: 'With a steering diode; loads into PWM',
  },
} as const;

export const es: Translated<typeof en> = {
  reverse: {
    rate: 'Frecuencia o periodo',
    window: 'Margen de error',
    aim: 'Ajustar a',
    series: 'Serie',
    junkboxOnly: 'Usar solo el cajón para C',
    emptyJunkbox: 'No hay condensadores disponibles en tu cajón de piezas.',
    toJunkbox: 'Abrir el cajón de piezas',
    hint: 'Toca una fila para cargarla en el Diseñador.',
    none: 'Nada entra en el margen. Estas son las más cercanas.',
    error: 'Error {{error}}',
    outOfTolerance: 'Fuera de tolerancia',
    withDiode: 'Con diodo; se carga en PWM',
  },
};
