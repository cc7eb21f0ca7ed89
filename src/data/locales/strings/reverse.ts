import type { Translated } from '../../../types/words';

export const en = {
  reverse: {
    window: 'Window',
    series: 'Series',
    junkboxOnly: 'Use junkbox only for C',
    emptyJunkbox: 'Your junkbox has no capacitors of 100 pF or more in stock.',
    toJunkbox: 'Open the Junkbox',
    hint: 'Tap a row to load it into the Designer.',
    none: 'Nothing falls within the window. These come closest.',
    outOfTolerance: 'Out of tolerance',
    withDiode: 'These need a steering diode, and load into PWM.',
    anyDuty: '45 to 70 %',
    diode: 'With a diode',
    fix: 'Fill in or fix the fields above to see results.',
    noDuty: 'No parts give a duty of 45 to 70 % here. Type a duty.',
    draws: 'Draws {{current}} on average',
    drawsAtRest: 'Draws {{current}} at rest',
  },
} as const;

export const es: Translated<typeof en> = {
  reverse: {
    window: 'Margen',
    series: 'Serie',
    junkboxOnly: 'Usar solo el cajón para C',
    emptyJunkbox: 'No hay condensadores de 100 pF o más en tu cajón de piezas.',
    toJunkbox: 'Abrir el cajón de piezas',
    hint: 'Toca una fila para cargarla en el Diseñador.',
    none: 'Nada entra en el margen. Estas son las más cercanas.',
    outOfTolerance: 'Fuera de tolerancia',
    withDiode: 'Estas necesitan un diodo y se cargan en PWM.',
    anyDuty: '45 a 70 %',
    diode: 'Con diodo',
    fix: 'Completa o corrige los campos de arriba para ver resultados.',
    noDuty: 'Ninguna combinación da aquí un ciclo del 45 al 70 %. Escribe un ciclo.',
    draws: 'Consumo medio: {{current}}',
    drawsAtRest: 'Consumo en reposo: {{current}}',
  },
};
