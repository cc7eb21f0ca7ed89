import type { Translated } from '../../../types/words';

export const en = {
  working: {
    trustTitle: 'Which answer to use',
    trust:
      'For a class or a datasheet, use Formula. For a circuit that you will build, use Real parts: it adds what this chip does to the timing.',
    tolerance: 'A capacitor is seldom the value on its marking, and that often matters most.',
    formulaTitle: 'The formula, with your values',
    whyTitle: 'Why real parts differ',
    high: 'tHigh',
    low: 'tLow',
    symbols: 'The output stays high for tHigh, then low for tLow. T, the period, is one whole cycle.',
    pulseSymbols: 'T is how long the output stays high after a trigger.',
    control: 'Vctl is the control voltage.',
    partsTitle: 'How this circuit works',
  },
  why: {
    discharge:
      'The formula takes the discharge pin for a perfect switch. It is a transistor with some ohms of its own, so it cannot pull quite to 0 V, and C empties a little differently.',
    diode:
      'The formula takes a diode for a plain wire. A real one drops about 0.5 V, which leaves less to push current through the resistor, so C moves more slowly.',
    delay:
      'The chip takes up to a microsecond to react when C reaches a level. C overshoots meanwhile, and has further to come back.',
    capacitance: 'The chip’s pins add a few picofarads to C. The smaller C is, the more that counts.',
    leakage:
      'The chip’s pins take a trickle of current. The larger the resistors, the less current reaches C, and the more that trickle counts.',
    output:
      'The formula takes the output to swing from 0 V to the supply. A real one stops short, more so under a load, and here it is the output that charges C.',
    trigger: 'The output cannot go low while the trigger is held, however full C is.',
    measured: 'The formula uses the value on C’s marking, and real parts the one that you measured.',
  },
} as const;

export const es: Translated<typeof en> = {
  working: {
    trustTitle: 'Qué respuesta usar',
    trust:
      'Para clase o para una hoja de datos, usa Fórmula. Para un circuito que vayas a montar, usa Piezas reales: añade el efecto de este chip en los tiempos.',
    tolerance: 'Un condensador rara vez vale lo que marca, y eso suele ser lo que más influye.',
    formulaTitle: 'La fórmula, con tus valores',
    whyTitle: 'Por qué difieren las piezas reales',
    high: 'tAlto',
    low: 'tBajo',
    symbols:
      'La salida está en alto durante tAlto y en bajo durante tBajo. T, el periodo, es un ciclo entero.',
    pulseSymbols: 'T es el tiempo que la salida sigue en alto tras un disparo.',
    control: 'Vctl es la tensión de control.',
    partsTitle: 'Cómo funciona este circuito',
  },
  why: {
    discharge:
      'La fórmula toma el pin de descarga por un interruptor perfecto. Es un transistor con algunos ohmios propios, así que no llega del todo a 0 V y C se vacía de otra manera.',
    diode:
      'La fórmula toma el diodo por un simple cable. En uno real caen unos 0,5 V y queda menos para impulsar la corriente por la resistencia, así que C cambia más despacio.',
    delay:
      'El chip tarda hasta un microsegundo en reaccionar cuando C llega a un nivel. Mientras tanto C se pasa, y tiene más camino de vuelta.',
    capacitance: 'Los pines del chip suman unos picofaradios a C. Cuanto menor es C, más se nota.',
    leakage:
      'Los pines del chip consumen un hilo de corriente. Cuanto mayores son las resistencias, menos corriente llega a C y más se nota ese hilo.',
    output:
      'La fórmula supone que la salida va de 0 V a la alimentación. Una real se queda corta, más aún con carga, y aquí es la salida la que carga C.',
    trigger: 'La salida no puede bajar mientras se mantenga el disparo, por lleno que esté C.',
    measured: 'La fórmula usa el valor marcado en C, y las piezas reales el que has medido.',
  },
};
