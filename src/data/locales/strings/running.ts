import type { Translated } from '../../../types/words';

export const en = {
  play: {
    play: 'Play',
    pause: 'Pause',
    stop: 'Stop',
    fire: 'Trigger',
    speed: 'Speed',
    moment: 'Moment in the cycle',
    circuit: 'Circuit',
    working: 'Steps',
    measured: 'I measured',
    fit: 'Fit',
  },
  story: {
    charges: 'C charges through {{parts}}, now {{now}}.',
    empties: 'C empties through {{parts}} into pin {{pin}}, now {{now}}.',
    rests: 'Pin {{pin}} holds C at {{now}}.',
    goesLow: 'At {{level}} the output goes low.',
    goesHigh: 'At {{level}} the output goes high.',
    waits: 'The output is low until you tap Trigger.',
    held: 'The held trigger keeps the output high.',
    ignoresHold: 'The formula’s pulse is over, but the trigger would hold it. Tap Real parts to see that.',
    stalls: 'It never reaches {{level}}, so the circuit stalls.',
  },
} as const;

export const es: Translated<typeof en> = {
  play: {
    play: 'Animar',
    pause: 'Pausa',
    stop: 'Detener',
    fire: 'Disparar',
    speed: 'Ritmo',
    moment: 'Momento del ciclo',
    circuit: 'Circuito',
    working: 'Pasos',
    measured: 'He medido',
    fit: 'Ajustar',
  },
  story: {
    charges: 'C se carga por {{parts}}, ahora {{now}}.',
    empties: 'C se vacía por {{parts}} hacia el pin {{pin}}, ahora {{now}}.',
    rests: 'El pin {{pin}} mantiene C a {{now}}.',
    goesLow: 'A {{level}} la salida pasa a bajo.',
    goesHigh: 'A {{level}} la salida pasa a alto.',
    waits: 'La salida sigue en bajo hasta que toques Disparar.',
    held: 'El disparo mantenido deja la salida en alto.',
    ignoresHold:
      'El pulso de la fórmula ya acabó, pero el disparo lo alargaría. Toca Piezas reales para verlo.',
    stalls: 'Nunca llega a {{level}} y el circuito se detiene.',
  },
};
