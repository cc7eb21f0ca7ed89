import type { CircuitId } from '../../../types/circuit';
import type { Translated } from '../../../types/words';

/** `name` fits the toolbar. `note` goes under the schematic, and `formula` and `guide` in the Guide. */
type CircuitText = Record<'name' | 'title' | 'about' | 'note' | 'formula' | 'guide', string>;

export const en = {
  circuit: {
    classic: {
      name: 'Classic',
      title: 'Astable',
      about: 'To blink an LED or sound a tone. The usual circuit, with two resistors.',
      note: 'C charges through R1 and R2, and discharges through R2.',
      formula:
        'tHigh = ln 2 · (R1 + R2) · C\ntLow = ln 2 · R2 · C\nT = tHigh + tLow,  f = 1 / T\nduty = tHigh / T',
      guide:
        'C charges through R1 and R2 and discharges through R2 alone. With no control voltage, that makes the formula’s high time the longer one.',
    },
    square: {
      name: 'Square',
      title: 'Square wave',
      about: 'For a clock with equal high and low times. Best on a CMOS chip.',
      note: 'Leave DISCH open. A load on OUT changes the timing, so keep it light.',
      formula: 'tHigh = tLow = ln 2 · R · C',
      guide:
        'The output charges and discharges C through one resistor. An NE555’s output stops about 1.4 V under the supply, so at 5 V it barely reaches the threshold, and builds give 60 to 74 %. For 50 %, use a CMOS chip.',
    },
    mono: {
      name: 'Basic',
      title: 'Monostable',
      about: 'For a timer that a short trigger starts.',
      note: 'Pull TRIG below ⅓ Vcc to start the pulse, and release it before the pulse ends.',
      formula: 'T = ln 3 · R · C ≈ 1.1 · R · C',
      guide:
        'C is held empty until a trigger arrives, then charges once through R. A trigger that outlasts the pulse holds the output high.',
    },
    edge: {
      name: 'Edge',
      title: 'Edge monostable',
      about: 'For a timer that another circuit starts, however long its signal lasts.',
      note: 'Take IN from Vcc to ground to start the pulse. For a push button, use the Button circuit.',
      formula: 'T = ln 3 · R · C',
      guide:
        'C4 passes only the trigger’s falling edge, and R3 pulls TRIG up again long before the pulse ends. D1 clamps the spike as the trigger is released.',
    },
    button: {
      name: 'Button',
      title: 'Button monostable',
      about: 'For a timer that a push button starts, such as a stair light.',
      note: 'Join the two points marked IN. Each press of S1 gives one pulse.',
      formula: 'T = ln 3 · R · C',
      guide:
        'S1 empties C5 at once, and that edge starts the pulse. After a release, R4 refills C5 so slowly that a bounce makes no second edge.',
    },
    diode: {
      name: 'Diode',
      title: 'PWM',
      about: 'For short flashes or any fixed duty. R1 sets the high time, and R2 the low.',
      note: 'The band on D1 points to C.',
      formula: 'tHigh = ln 2 · R1 · C\ntLow = ln 2 · R2 · C',
      guide: 'A diode carries the charging current past R2, so any duty can be set.',
    },
    twin: {
      name: '2 diodes',
      title: 'Two-diode PWM',
      about: 'For a fixed duty that stays close to the formula’s.',
      note: 'The band on D1 points to C, and the band on D2 to DISCH.',
      formula: 'tHigh = ln 2 · R1 · C\ntLow = ln 2 · R2 · C',
      guide:
        'C charges through R1 and D1, and discharges through R2 and D2. Both phases lose a diode’s drop, so the duty stays near the formula’s.',
    },
    dimmer: {
      name: 'Dimmer',
      title: 'Dimmer',
      about: 'To dim an LED, slow a motor or move a servo by turning a pot.',
      note: 'At 0 % the wiper is at the D1 end of P, and the duty is lowest.',
      formula: 'tHigh = ln 2 · (R1 + w · P) · C\ntLow = ln 2 · (R2 + (1 − w) · P) · C',
      guide:
        'Two diodes send the charge through one side of the pot and the discharge through the other, so the wiper w moves the duty and, by the formula, not the frequency. Both diodes drop voltage, so real parts run slower, most of all at the ends of the travel.',
    },
  },
} as const satisfies { circuit: Record<CircuitId, CircuitText> };

export const es: Translated<typeof en> = {
  circuit: {
    classic: {
      name: 'Clásico',
      title: 'Astable',
      about: 'Para hacer parpadear un LED o dar un tono. El circuito habitual, con dos resistencias.',
      note: 'C se carga por R1 y R2, y se descarga por R2.',
      formula:
        'tAlto = ln 2 · (R1 + R2) · C\ntBajo = ln 2 · R2 · C\nT = tAlto + tBajo,  f = 1 / T\nciclo = tAlto / T',
      guide:
        'C se carga por R1 y R2 y se descarga solo por R2. Sin tensión de control, la fórmula da por eso más tiempo en alto que en bajo.',
    },
    square: {
      name: 'Cuadrada',
      title: 'Onda cuadrada',
      about: 'Para un reloj con el mismo tiempo en alto y en bajo. Mejor con un chip CMOS.',
      note: 'Deja DISCH sin conectar. Una carga en OUT cambia los tiempos: que sea ligera.',
      formula: 'tAlto = tBajo = ln 2 · R · C',
      guide:
        'La salida carga y descarga C por una sola resistencia. La salida de un NE555 se queda unos 1,4 V por debajo de la alimentación; a 5 V apenas llega al umbral y los montajes dan del 60 al 74 %. Para el 50 %, usa un chip CMOS.',
    },
    mono: {
      name: 'Básico',
      title: 'Monoestable',
      about: 'Para un temporizador que arranca con un disparo corto.',
      note: 'Lleva TRIG por debajo de ⅓ Vcc para iniciar el pulso y suéltalo antes de que termine.',
      formula: 'T = ln 3 · R · C ≈ 1,1 · R · C',
      guide:
        'C se mantiene vacío hasta que llega un disparo y entonces se carga una vez por R. Un disparo más largo que el pulso mantiene la salida en alto.',
    },
    edge: {
      name: 'Flanco',
      title: 'Monoestable por flanco',
      about: 'Para un temporizador que arranca con la señal de otro circuito, dure lo que dure.',
      note: 'Lleva IN de Vcc a masa para iniciar el pulso. Para un pulsador, usa el circuito Pulsador.',
      formula: 'T = ln 3 · R · C',
      guide:
        'C4 solo deja pasar el flanco de bajada del disparo, y R3 vuelve a subir TRIG mucho antes de que acabe el pulso. D1 recorta el pico que aparece al soltar el disparo.',
    },
    button: {
      name: 'Pulsador',
      title: 'Monoestable con pulsador',
      about: 'Para un temporizador que arranca con un pulsador, como una luz de escalera.',
      note: 'Une los dos puntos marcados IN. Cada pulsación de S1 da un pulso.',
      formula: 'T = ln 3 · R · C',
      guide:
        'S1 vacía C5 de golpe y ese flanco inicia el pulso. Al soltarlo, R4 recarga C5 tan despacio que un rebote no crea otro flanco.',
    },
    diode: {
      name: 'Diodo',
      title: 'PWM',
      about: 'Para destellos o cualquier ciclo fijo. R1 fija el tiempo en alto y R2 el tiempo en bajo.',
      note: 'La franja de D1 apunta hacia C.',
      formula: 'tAlto = ln 2 · R1 · C\ntBajo = ln 2 · R2 · C',
      guide:
        'Un diodo desvía de R2 la corriente de carga, así que se puede fijar cualquier ciclo de trabajo.',
    },
    twin: {
      name: '2 diodos',
      title: 'PWM con dos diodos',
      about: 'Para un ciclo fijo que quede cerca del de la fórmula.',
      note: 'La franja de D1 apunta hacia C, y la de D2 hacia DISCH.',
      formula: 'tAlto = ln 2 · R1 · C\ntBajo = ln 2 · R2 · C',
      guide:
        'C se carga por R1 y D1, y se descarga por R2 y D2. Ambas fases pierden la caída de un diodo, así que el ciclo queda cerca del de la fórmula.',
    },
    dimmer: {
      name: 'Atenuador',
      title: 'Atenuador',
      about: 'Para atenuar un LED, frenar un motor o mover un servo con un potenciómetro.',
      note: 'Al 0 % el cursor está en el extremo de P que da a D1, y el ciclo es mínimo.',
      formula: 'tAlto = ln 2 · (R1 + w · P) · C\ntBajo = ln 2 · (R2 + (1 − w) · P) · C',
      guide:
        'Dos diodos llevan la carga por un lado del potenciómetro y la descarga por el otro, así que el cursor w cambia el ciclo y, según la fórmula, no la frecuencia. En ambos diodos cae tensión, así que las piezas reales van más lentas, sobre todo en los extremos.',
    },
  },
};
