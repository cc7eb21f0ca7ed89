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
    window: 'Max. error',
    junkboxOnly: 'Take C only from my Junkbox',
    emptyJunkbox: 'Your junkbox has no capacitors of 100 pF or more in stock.',
    toJunkbox: 'Open the Junkbox',
    hint: 'Tap a row to load it into the Designer.',
    none: 'No parts are within that error. These come closest.',
    outOfTolerance: 'Out of tolerance',
    withDiode: 'This duty needs a steering diode, so a row opens in the PWM tab.',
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
    window: 'Error máx.',
    junkboxOnly: 'Tomar C solo de mi cajón',
    emptyJunkbox: 'No hay condensadores de 100 pF o más en tu cajón de piezas.',
    toJunkbox: 'Abrir el cajón de piezas',
    hint: 'Toca una fila para cargarla en el Diseñador.',
    none: 'Ninguna combinación queda dentro de ese error. Estas son las más cercanas.',
    outOfTolerance: 'Fuera de tolerancia',
    withDiode: 'Este ciclo necesita un diodo, así que las filas se abren en la pestaña PWM.',
    anyDuty: '45 a 70 %',
    diode: 'Con diodo',
    needsSupply: 'El chip de esta pestaña no funciona con su alimentación. Corrige Vcc o elige otra arriba.',
    fix: 'Completa o corrige los campos de arriba para ver resultados.',
    noDuty: 'Ninguna combinación da aquí un ciclo del 45 al 70 %. Escribe un ciclo.',
    draws: 'Consumo medio: {{current}}',
    drawsAtRest: 'Consumo en reposo: {{current}}',
  },
};
