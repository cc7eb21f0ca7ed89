import type { Translated } from '../../../types/words';

export const en = {
  displaced: {
    text: '{{parts}}. Removed: {{gone}}',
    pot: 'the pot',
    vctl: 'the control voltage',
    trigger: 'the trigger length',
    measuredC: 'the measured C',
    work: 'your earlier work in {{name}}',
  },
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
    needsSupply: 'This tab’s chip cannot run on its supply. Correct Vcc, or choose another tab above.',
    fix: 'Fill in or fix the fields above to see results.',
    noDuty: 'No parts give a duty of 45 to 70 % here. Type a duty.',
    draws: 'Draws {{current}} on average',
    drawsAtRest: 'Draws {{current}} at rest',
  },
} as const;

export const es: Translated<typeof en> = {
  displaced: {
    text: '{{parts}}. Se ha quitado: {{gone}}',
    pot: 'el potenciómetro',
    vctl: 'la tensión de control',
    trigger: 'la duración del disparo',
    measuredC: 'el C medido',
    work: 'tu trabajo anterior en {{name}}',
  },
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
    needsSupply: 'El chip de esta pestaña no funciona con su alimentación. Corrige Vcc o elige otra arriba.',
    fix: 'Completa o corrige los campos de arriba para ver resultados.',
    noDuty: 'Ninguna combinación da aquí un ciclo del 45 al 70 %. Escribe un ciclo.',
    draws: 'Consumo medio: {{current}}',
    drawsAtRest: 'Consumo en reposo: {{current}}',
  },
};
