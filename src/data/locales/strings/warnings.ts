import type { Translated } from '../../../types/words';

export const en = {
  warningName: {
    'low-resistance': 'Low resistance',
    power: 'Too much power',
    'too-fast': 'Too fast for this chip',
    'chip-leakage': 'Leakage upsets the timing',
    'capacitor-leakage': 'Too long for an electrolytic',
    stalls: 'Stalls',
    'control-range': 'Control voltage out of range',
    headroom: 'The output barely reaches C’s levels',
    'trigger-held': 'The trigger holds the output',
    load: 'Check the load',
  },
  warning: {
    lowResistance:
      '{{r}} is under 1 kΩ, which wastes current and upsets the timing. Raise it, and lower C to match.',
    resistor:
      '{{r}} averages {{actual}}, and a common resistor takes {{limit}}. Raise {{r}} or lower the supply.',
    pin: '{{pin}} carries {{actual}}, and the {{chip}} allows {{limit}}. Use larger resistors and a smaller C.',
    frequency: 'The formula’s frequency is over the {{chip}}’s limit of {{limit}}. Raise R or C.',
    pulse: 'The formula’s pulse is under the {{chip}}’s shortest, {{limit}}. Raise R or C.',
    capacitorLeakage:
      'This time is too long for an electrolytic or tantalum C, whose leak upsets or stops it. Count faster pulses with a 4060 or a similar counter.',
    cannotCharge: 'Leakage keeps C below the threshold. Lower the resistors or the control voltage.',
    cannotDischarge: 'The discharge pin cannot pull C down against {{r}}. Raise {{r}}.',
    chipResistance:
      'The charging resistance is over the {{chip}}’s limit of {{limit}} at this supply. Lower it and raise C.',
    chipLeakage:
      'Leakage may move the timing by over 3 %, and differs from part to part. Lower the resistors and raise C.',
    potAlone: 'P falls to 0 Ω at one end, so it needs a fixed {{r}} in series.',
    outputLoaded: 'The load keeps the output from taking C past its levels.',
    control: {
      low: 'The {{chip}} cannot sense a level under {{limit}}. Raise the control voltage.',
      high: 'The {{chip}} allows up to {{limit}} on its control pin at this supply. Lower the control voltage.',
    },
    headroom: {
      chip: 'The {{chip}}’s output stops {{drop}} under the supply, so C charges slowly and the duty is far over 50 %.',
      high: 'With this load the {{chip}}’s output stops {{drop}} under the supply, which leaves little to charge C.',
      low: 'With this load the {{chip}}’s output stops {{drop}} above ground, which leaves little to empty C.',
    },
    triggerHeld:
      'The trigger outlasts the pulse, so the output stays high until it is released. Shorten it, or trigger on its edge.',
    stallsAtEnd: 'It stalls at an end of the pot',
    outputTooLow: 'The output cannot charge C to the threshold. Lower R or the control voltage.',
  },
  loadWarning: {
    chip: 'The load calls for {{actual}}, and the {{chip}} allows {{limit}} this way.',
    led: 'The LED gets {{actual}}, and is rated for {{limit}}.',
    resistor: 'RL takes {{actual}}, and a common resistor {{limit}}.',
    dim: 'The LED gets under {{limit}}, and will hardly light.',
    weak: 'The {{chip}} can give this load only {{actual}} of the {{limit}}.',
    coil: 'The coil gets only {{actual}} of the {{limit}}, and may not pull in or turn.',
    bare: 'With no resistor the LED gets all that the chip can give, {{actual}}.',
    raiseSupply: 'Raise the supply.',
  },
  cure: {
    transistor: 'Drive the load through a transistor.',
    transistorOrSpeaker: 'Drive the load through a transistor, or a speaker as the Guide shows.',
    resistor: 'Change {{r}} to {{ohms}}.',
    chip: { alone: 'Choosing the {{chip}} clears this.', also: 'Use the {{chip}} as well.' },
    circuit: { alone: 'Use the {{circuit}} circuit.', also: 'Use the {{circuit}} circuit as well.' },
    guide: 'See how in the Guide',
  },
  leak: {
    spread: 'With C ±{{pct}} % and its leak: {{from}} to {{to}}',
    toStall: 'With C ±{{pct}} % and its leak: {{from}} at the quickest, and it may stall',
    leftOut: 'These corners leave out C’s leak.',
    limit: 'A C that leaks as much as its datasheet allows could stall this circuit.',
  },
} as const;

export const es: Translated<typeof en> = {
  warningName: {
    'low-resistance': 'Resistencia baja',
    power: 'Demasiada potencia',
    'too-fast': 'Demasiado rápido para este chip',
    'chip-leakage': 'Las fugas alteran los tiempos',
    'capacitor-leakage': 'Demasiado largo para un electrolítico',
    stalls: 'Se detiene',
    'control-range': 'Tensión de control fuera de rango',
    headroom: 'La salida apenas llega a los niveles de C',
    'trigger-held': 'El disparo retiene la salida',
    load: 'Revisa la carga',
  },
  warning: {
    lowResistance:
      '{{r}} es menor de 1 kΩ, lo que gasta corriente y altera los tiempos. Súbela y baja C en proporción.',
    resistor:
      '{{r}} disipa {{actual}} de media y una resistencia común admite {{limit}}. Sube {{r}} o baja la alimentación.',
    pin: 'Por {{pin}} pasan {{actual}} y el {{chip}} admite {{limit}}. Usa resistencias mayores y un C menor.',
    frequency: 'La frecuencia de la fórmula supera el límite de {{limit}} del {{chip}}. Sube R o C.',
    pulse: 'El pulso de la fórmula es menor que el mínimo del {{chip}}, {{limit}}. Sube R o C.',
    capacitorLeakage:
      'Este tiempo es demasiado largo para un C electrolítico o de tántalo: su fuga lo altera o lo detiene. Cuenta pulsos más rápidos con un 4060 u otro contador.',
    cannotCharge: 'Las fugas impiden que C llegue al umbral. Baja las resistencias o la tensión de control.',
    cannotDischarge: 'El pin de descarga no puede vaciar C frente a {{r}}. Sube {{r}}.',
    chipResistance:
      'La resistencia de carga supera el límite de {{limit}} del {{chip}} con esta alimentación. Bájala y sube C.',
    chipLeakage:
      'Las fugas pueden cambiar los tiempos más de un 3 % y varían de una pieza a otra. Baja las resistencias y sube C.',
    potAlone: 'P baja a 0 Ω en un extremo, así que necesita una {{r}} fija en serie.',
    outputLoaded: 'La carga impide que la salida lleve C hasta sus niveles.',
    control: {
      low: 'El {{chip}} no detecta un nivel por debajo de {{limit}}. Sube la tensión de control.',
      high: 'El {{chip}} admite hasta {{limit}} en su pin de control con esta alimentación. Baja la tensión de control.',
    },
    headroom: {
      chip: 'La salida del {{chip}} se queda {{drop}} por debajo de la alimentación: C se carga despacio y el ciclo supera con mucho el 50 %.',
      high: 'Con esta carga, la salida del {{chip}} se queda {{drop}} por debajo de la alimentación y deja poco para cargar C.',
      low: 'Con esta carga, la salida del {{chip}} se queda {{drop}} por encima de masa y deja poco para vaciar C.',
    },
    triggerHeld:
      'El disparo dura más que el pulso, así que la salida sigue en alto hasta que se suelta. Acórtalo o dispara por flanco.',
    stallsAtEnd: 'Se detiene en un extremo del potenciómetro',
    outputTooLow: 'La salida no puede cargar C hasta el umbral. Baja R o la tensión de control.',
  },
  loadWarning: {
    chip: 'La carga pide {{actual}} y el {{chip}} admite {{limit}} en este sentido.',
    led: 'El LED recibe {{actual}} y admite {{limit}}.',
    resistor: 'RL disipa {{actual}} y una resistencia común admite {{limit}}.',
    dim: 'El LED recibe menos de {{limit}} y apenas se encenderá.',
    weak: 'El {{chip}} solo puede dar a esta carga {{actual}} de los {{limit}}.',
    coil: 'La bobina solo recibe {{actual}} de los {{limit}} y puede que no se active.',
    bare: 'Sin resistencia, el LED recibe todo lo que da el chip, {{actual}}.',
    raiseSupply: 'Sube la alimentación.',
  },
  cure: {
    transistor: 'Controla la carga con un transistor.',
    transistorOrSpeaker: 'Controla la carga con un transistor o, si es un altavoz, como indica la Guía.',
    resistor: 'Cambia {{r}} a {{ohms}}.',
    chip: { alone: 'Con el {{chip}} se resuelve.', also: 'Usa además el {{chip}}.' },
    circuit: { alone: 'Usa el circuito {{circuit}}.', also: 'Usa además el circuito {{circuit}}.' },
    guide: 'Ver cómo en la Guía',
  },
  leak: {
    spread: 'Con C ±{{pct}} % y su fuga: de {{from}} a {{to}}',
    toStall: 'Con C ±{{pct}} % y su fuga: {{from}} como más rápido, y puede detenerse',
    leftOut: 'Estos casos extremos no incluyen la fuga de C.',
    limit: 'Un C con toda la fuga que admite su hoja de datos podría detener este circuito.',
  },
};
