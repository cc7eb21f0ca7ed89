import type { Translated } from '../../../types/words';

export const en = {
  play: {
    play: 'Play',
    pause: 'Pause',
    stop: 'Stop',
    fire: 'Trigger',
    speed: 'Speed',
    realTime: 'Real time',
    slower: 'slower',
    faster: 'faster',
    moment: 'Moment in the cycle',
    circuit: 'Circuit',
    working: 'Steps',
    measured: 'I measured',
    fit: 'Fit',
  },
  story: {
    charges: 'High: C charges{{through}} up to {{level}}',
    empties: 'Low: C empties{{through}} down to {{level}}',
    through: ' through {{parts}},',
    waits: 'Waiting: pin {{pin}} keeps C empty',
    held: 'High until the trigger ends',
    ignoresHold: 'Low: the formula ignores a held trigger',
    stopsShort: 'High: C stops at {{stopsAt}}, short of {{level}}',
    stopsAbove: 'Low: C stops at {{stopsAt}}, above {{level}}',
    now: 'C is at {{volts}}',
  },
} as const;

export const es: Translated<typeof en> = {
  play: {
    play: 'Animar',
    pause: 'Pausa',
    stop: 'Detener',
    fire: 'Disparar',
    speed: 'Ritmo',
    realTime: 'Tiempo real',
    slower: 'más lento',
    faster: 'más rápido',
    moment: 'Momento del ciclo',
    circuit: 'Circuito',
    working: 'Pasos',
    measured: 'He medido',
    fit: 'Ajustar',
  },
  story: {
    charges: 'Alto: C se carga{{through}} hasta {{level}}',
    empties: 'Bajo: C se vacía{{through}} hasta {{level}}',
    through: ' por {{parts}},',
    waits: 'En espera: el pin {{pin}} mantiene C vacío',
    held: 'Alto hasta que acabe el disparo',
    ignoresHold: 'Bajo: la fórmula ignora un disparo largo',
    stopsShort: 'Alto: C se queda en {{stopsAt}} y no llega a {{level}}',
    stopsAbove: 'Bajo: C se queda en {{stopsAt}} y no baja a {{level}}',
    now: 'C está a {{volts}}',
  },
};
