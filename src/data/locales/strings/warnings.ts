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
    headroom: 'The output barely reaches the threshold',
    'trigger-held': 'The trigger holds the output',
    load: 'Check the load',
  },
  warning: {
    lowResistance:
      '{{r}} is under 1 kΩ, which wastes current and upsets the timing. Raise it, and lower C to match.',
    resistor:
      '{{r}} averages {{actual}}, and a common resistor takes {{limit}}. Raise {{r}} or lower the supply.',
    pin: '{{pin}} carries {{actual}}, and the {{chip}} allows {{limit}}. Use larger resistors and a smaller C.',
    frequency:
      'The formula’s frequency is over the {{chip}}’s limit of {{limit}}. Raise R or C, or choose a faster chip.',
    pulse:
      'The formula’s pulse is under the {{chip}}’s shortest, {{limit}}. Raise R or C, or choose a faster chip.',
    capacitorLeakage:
      'This time is too long for an electrolytic or tantalum C, whose leak upsets or stops it. Count faster pulses with a 4060 or a similar counter.',
    cannotCharge:
      'Leakage keeps C below the threshold. Lower the resistors or the control voltage, or choose a CMOS chip.',
    cannotDischarge: 'The discharge pin cannot pull C down against {{r}}. Raise {{r}}.',
    chipResistance:
      'The charging resistance is over the {{chip}}’s limit of {{limit}} at this supply. Lower it and raise C, or choose a CMOS chip.',
    bipolarLeakage:
      'Leakage may move the timing by over 3 %, and differs from chip to chip. Lower the resistors and raise C, or choose a CMOS chip.',
    cmosLeakage:
      'Leakage may move the timing by over 3 %, and differs from part to part. Lower the resistors and raise C.',
    potAlone: 'P falls to 0 Ω at one end. Fit at least 1 kΩ as {{r}}.',
    loadedHeadroom:
      'The load pulls the {{chip}}’s output {{drop}} under the supply, which leaves little to charge C. Take the load to the supply instead.',
    outputLoaded:
      'The output cannot take C past its levels. Move or lighten the load, or use the Classic circuit.',
    control: {
      low: 'The {{chip}} cannot sense a level under {{limit}}. Raise the control voltage, or choose a CMOS chip.',
      high: 'The {{chip}} allows up to {{limit}} on its control pin at this supply. Lower the control voltage.',
    },
    headroom:
      'The {{chip}}’s output stops {{drop}} under the supply, so C charges slowly and the duty is far over 50 %. Use a CMOS chip such as the TLC555.',
    triggerHeld:
      'The trigger outlasts the pulse, so the output stays high until it is released. Shorten it, or trigger on its edge.',
    stallsAtEnd: 'It stalls at an end of the pot',
    outputTooLow:
      'The output cannot charge C to the threshold. Lower R or the control voltage, or choose a CMOS chip.',
  },
  loadWarning: {
    chip: 'The load takes {{actual}}, and the {{chip}} allows {{limit}} this way.',
    led: 'The LED gets {{actual}}, and is rated for {{limit}}.',
    resistor: 'RL takes {{actual}}, and a common resistor {{limit}}.',
    dim: 'The LED gets under {{limit}}, and will hardly light.',
    weak: 'The {{chip}} can give this load only {{actual}} of the {{limit}}.',
    changeResistor: 'Change RL to {{ohms}}.',
    addResistor:
      'Drive it through a transistor, or add a resistor to make at least {{ohms}}, which then takes up to {{watts}}.',
    raiseSupply: 'Raise the supply.',
    raiseOrRewire: 'Raise the supply. Failing that, a red LED wired to the supply needs the least.',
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
    headroom: 'La salida apenas llega al umbral',
    'trigger-held': 'El disparo retiene la salida',
    load: 'Revisa la carga',
  },
  warning: {
    lowResistance:
      '{{r}} es menor de 1 kΩ, lo que gasta corriente y altera los tiempos. Súbela y baja C en proporción.',
    resistor:
      '{{r}} disipa {{actual}} de media y una resistencia común admite {{limit}}. Sube {{r}} o baja la alimentación.',
    pin: 'Por {{pin}} pasan {{actual}} y el {{chip}} admite {{limit}}. Usa resistencias mayores y un C menor.',
    frequency:
      'La frecuencia de la fórmula supera el límite de {{limit}} del {{chip}}. Sube R o C, o elige un chip más rápido.',
    pulse:
      'El pulso de la fórmula es menor que el mínimo del {{chip}}, {{limit}}. Sube R o C, o elige un chip más rápido.',
    capacitorLeakage:
      'Este tiempo es demasiado largo para un C electrolítico o de tántalo: su fuga lo altera o lo detiene. Cuenta pulsos más rápidos con un 4060 u otro contador.',
    cannotCharge:
      'Las fugas impiden que C llegue al umbral. Baja las resistencias o la tensión de control, o elige un chip CMOS.',
    cannotDischarge: 'El pin de descarga no puede vaciar C frente a {{r}}. Sube {{r}}.',
    chipResistance:
      'La resistencia de carga supera el límite de {{limit}} del {{chip}} con esta alimentación. Bájala y sube C, o elige un chip CMOS.',
    bipolarLeakage:
      'Las fugas pueden cambiar los tiempos más de un 3 % y varían de un chip a otro. Baja las resistencias y sube C, o elige un chip CMOS.',
    cmosLeakage:
      'Las fugas pueden cambiar los tiempos más de un 3 % y varían de una pieza a otra. Baja las resistencias y sube C.',
    potAlone: 'P baja a 0 Ω en un extremo. Pon al menos 1 kΩ como {{r}}.',
    loadedHeadroom:
      'La carga baja la salida del {{chip}} a {{drop}} por debajo de la alimentación y deja poco para cargar C. Lleva la carga a positivo.',
    outputLoaded:
      'La salida no lleva C hasta sus niveles. Mueve o aligera la carga, o usa el circuito Clásico.',
    control: {
      low: 'El {{chip}} no detecta un nivel por debajo de {{limit}}. Sube la tensión de control o elige un chip CMOS.',
      high: 'El {{chip}} admite hasta {{limit}} en su pin de control con esta alimentación. Baja la tensión de control.',
    },
    headroom:
      'La salida del {{chip}} se queda {{drop}} por debajo de la alimentación: C se carga despacio y el ciclo supera con mucho el 50 %. Usa un chip CMOS como el TLC555.',
    triggerHeld:
      'El disparo dura más que el pulso, así que la salida sigue en alto hasta que se suelta. Acórtalo o dispara por flanco.',
    stallsAtEnd: 'Se detiene en un extremo del potenciómetro',
    outputTooLow:
      'La salida no puede cargar C hasta el umbral. Baja R o la tensión de control, o elige un chip CMOS.',
  },
  loadWarning: {
    chip: 'La carga consume {{actual}} y el {{chip}} admite {{limit}} en este sentido.',
    led: 'El LED recibe {{actual}} y admite {{limit}}.',
    resistor: 'RL disipa {{actual}} y una resistencia común admite {{limit}}.',
    dim: 'El LED recibe menos de {{limit}} y apenas se encenderá.',
    weak: 'El {{chip}} solo puede dar a esta carga {{actual}} de los {{limit}}.',
    changeResistor: 'Cambia RL a {{ohms}}.',
    addResistor:
      'Gobiérnala con un transistor o añade una resistencia hasta sumar al menos {{ohms}}, que disipará hasta {{watts}}.',
    raiseSupply: 'Sube la alimentación.',
    raiseOrRewire:
      'Sube la alimentación. Si no puedes, un LED rojo conectado a positivo es lo que menos pide.',
  },
};
