import type { Strings } from './en';

export const guideEs: Strings['guide'] = {
  formulas: {
    title: 'Fórmulas',
    astable:
      'tAlto = ln 2 · (R1 + R2) · C\ntBajo = ln 2 · R2 · C\nT = tAlto + tBajo,  f = 1 / T\nciclo = tAlto / T',
    mono: 'T = ln 3 · R · C ≈ 1,1 · R · C',
    pwm: 'tAlto = ln 2 · R1 · C\ntBajo = ln 2 · R2 · C\nCon tensión de control:\ntAlto = R1 · C · ln((Vcc − Vctl/2) / (Vcc − Vctl))',
    body: 'Muchas calculadoras redondean 1 / ln 2 = 1,4427 a 1,44. Con 1 kΩ, 10 kΩ y 10 µF muestran 6,857 Hz, mientras que la fórmula exacta da 6,870 Hz.',
  },
  theory: {
    title: 'Cómo funciona un 555',
    body: 'Tres resistencias iguales dentro del chip fijan dos niveles, ⅓ y ⅔ de la alimentación. Cuando TRIG cae por debajo del nivel inferior se activa un biestable: la salida pasa a alto y el transistor de descarga se corta. Cuando THRES supera el nivel superior, el biestable se borra: la salida pasa a bajo y el transistor conduce.\n\nEn un astable, C se carga por R1 y R2 y se descarga solo por R2, así que el ciclo de trabajo de la fórmula siempre supera el 50 %. El primer tiempo en alto es 1,585 veces los demás, porque C parte de 0 V.\n\nEn un monoestable, C se mantiene vacío hasta que llega un disparo y entonces se carga una vez por R.\n\nEn PWM, un diodo desvía de R2 la corriente de carga, de modo que R1 fija el tiempo en alto y R2 el tiempo en bajo. Una tensión en CONT sustituye al nivel superior, y su mitad pasa a ser el inferior.',
  },
  real: {
    title: 'Por qué difiere el circuito real',
    body: 'Los comparadores tardan de 0,1 a 0,6 µs en actuar y, mientras tanto, C rebasa el umbral. A 250 kHz un NE555 va un 30 % más lento.\n\nEl transistor de descarga tiene entre 6 y 75 Ω de resistencia. Con una R1 pequeña no puede llevar C hacia 0 V, lo que alarga el tiempo en bajo y puede dejar el ciclo de un astable por debajo del 50 %.\n\nEn el diodo del PWM caen unos 0,5 V, lo que frena la carga sobre todo con poca alimentación. A 5 V, un diseño de 721 Hz y 50 % funciona a unos 630 Hz y 56 %.\n\nLa capacidad de los pines importa por debajo de unos 200 pF, y las fugas por encima de 1 MΩ. «Piezas reales» tiene en cuenta todo esto con valores típicos. No conoce las tolerancias de tus piezas, ni tu carga, ni tu cableado.',
  },
  pinout: {
    title: 'Patillaje DIP-8',
    label: 'El encapsulado de ocho pines visto desde arriba, con el pin 1 a la izquierda de la muesca',
    GND: 'Masa.',
    TRIG: 'Por debajo de ⅓ Vcc pone la salida en alto. Prevalece sobre THRES.',
    OUT: 'La salida.',
    RESET: 'Por debajo de unos 0,7 V fuerza la salida a bajo. Conéctalo a Vcc si no lo usas.',
    CONT: 'El nivel superior. Añade 10 nF a masa si no le aplicas tensión.',
    THRES: 'Por encima de ⅔ Vcc pone la salida en bajo.',
    DISCH: 'Conduce a masa mientras la salida está en bajo.',
    VCC: 'La alimentación positiva.',
    dual: 'NE556: pin {{a}} (mitad A), {{b}} (mitad B).',
  },
  esr: {
    title: 'ESR y fugas del condensador',
    body: 'La resistencia serie equivalente (ESR) de un condensador añade un escalón de tensión cada vez que la corriente se invierte, y los umbrales se alcanzan antes. Con resistencias de 1 kΩ o más, una ESR de alrededor de un ohmio cambia los tiempos bastante menos del 1 %. Aumenta en los electrolíticos viejos o fríos.\n\nLas fugas y la tolerancia suelen importar más. Un electrolítico puede desviarse un 20 % de su valor marcado y tener microamperios de fuga, suficientes para detener un temporizador largo. Los cerámicos X7R varían con la temperatura y pierden capacidad con tensión continua. Para tiempos estables, usa película o C0G.',
  },
  decoupling: {
    title: 'Desacoplo',
    body: 'Un 555 bipolar consume un pico de 100 mA o más cada vez que conmuta su salida, lo que puede redispararlo o afectar a los chips cercanos. Pon un cerámico de 100 nF junto a los pines de alimentación y añade unos 10 µF si los cables son largos o la carga es grande. Las versiones CMOS consumen mucho menos, pero también necesitan los 100 nF.\n\nUn condensador de 10 nF en CONT aparta de los umbrales el ruido de la alimentación.',
  },
  filtering: {
    title: 'Filtrado de PWM',
    body: 'Un filtro RC de paso bajo convierte el PWM en una tensión continua: el ciclo de trabajo D por el nivel alto de la salida. El rizado de pico a pico es de aproximadamente D · (1 − D) / (f · R · C) de la excursión, y es máximo al 50 %. En ese caso, un rizado del 1 % exige un R · C de 25 periodos.\n\nLa salida se estabiliza al 1 % en 4,6 · R · C, así que menos rizado supone una respuesta más lenta. Subir la frecuencia mejora ambas cosas. Mantén la carga en al menos 100 veces R, o pon un seguidor tras el filtro.',
  },
};
