import type { Translated } from '../../../types/words';

export const en = {
  guide: {
    formulas: {
      title: 'Circuits and formulas',
      body: 'A pot P in series with a resistor adds w · P to it. A control voltage replaces ⅔ Vcc: the ln 2 of a high time becomes ln((Vcc − Vctl/2) / (Vcc − Vctl)), and the ln 3 of a pulse becomes ln(Vcc / (Vcc − Vctl)).\n\nMany calculators round 1 / ln 2 = 1.4427 to 1.44. For 1 kΩ, 10 kΩ and 10 µF they show 6.857 Hz, where the exact formula gives 6.870 Hz.',
    },
    theory: {
      title: 'How a 555 works',
      body: 'Three equal resistors inside the chip set two levels, ⅓ and ⅔ of the supply. When TRIG falls below the lower level, a latch sets: the output goes high and the discharge transistor turns off. When THRES rises above the upper level, the latch clears: the output goes low and the transistor turns on.\n\nAn oscillator’s first high time is 1.585 times the others, because C starts from 0 V.\n\nA voltage on CONT replaces the upper level, and half of it becomes the lower one. Moving it makes a siren, a voltage-controlled oscillator or a pulse modulator.',
    },
    real: {
      title: 'Why real circuits differ',
      body: 'The comparators take 0.1 to 0.6 µs to act, and C overshoots meanwhile. At 250 kHz an NE555 runs about 30 % slow.\n\nThe discharge transistor has some 6 to 75 Ω of resistance. With a small R1 it cannot pull C towards 0 V, which stretches the low time and can take an astable’s duty under 50 %.\n\nThe PWM diode drops about 0.5 V, which slows charging most at a low supply. At 5 V, a design for 721 Hz and 50 % runs near 630 Hz and 56 %.\n\nPin capacitance matters below about 200 pF, and leakage above about 1 MΩ. The real-parts estimate allows for all of these at typical values. It does not know your own parts’ tolerances or your wiring.',
    },
    pinout: {
      title: 'DIP-8 pinout',
      label: 'The eight-pin package from above, with pin 1 to the left of the notch',
      GND: 'Ground.',
      TRIG: 'Below ⅓ Vcc, sets the output high. Overrides THRES.',
      OUT: 'The output.',
      RESET: 'Forces the output low below about 0.7 V, or 1.1 V on a TLC555. Tie it to Vcc if unused.',
      CONT: 'The upper level. Add 10 nF to ground unless you drive it.',
      THRES: 'Above ⅔ Vcc, sets the output low.',
      DISCH: 'Conducts to ground while the output is low.',
      VCC: 'The positive supply.',
      dual: 'The NE556 has two timers, A and B, in 14 pins.',
    },
    load: {
      title: 'Driving a load',
      body: 'These values are for an NE555 on 9 V. The app’s results leave these parts out. On a square-wave circuit, any load on the output also moves the timing.',
      relay: {
        title: 'A relay or motor, on a transistor',
        coil: 'Relay or motor',
        label:
          'Pin 3 goes through 1 kΩ to the base of a BC337, whose emitter is at ground. The load joins its collector to Vcc, with a 1N4001 across it, cathode to Vcc. For fast PWM, use a Schottky such as the 1N5819.',
        body: 'The load is on while the output is high, and gets nearly all of the supply. This suits up to 150 mA; for more, use a logic-level MOSFET. The diode’s band goes to Vcc: it takes the coil’s kick at switch-off.\n\nFor a load that is on while the output is low, mirror it: a BC327 with its emitter at Vcc, and the load and diode to ground. An NE555 then needs 680 Ω from base to emitter, to turn it off.',
      },
      speaker: {
        title: 'A speaker, through a capacitor',
        label: 'Pin 3 goes to the positive lead of 100 µF, then through 100 Ω and an 8 Ω speaker to ground.',
        body: 'The capacitor keeps DC out of the speaker, and its + lead goes to pin 3. The resistor holds the current near 35 mA. With a CMOS 555, use 1 kΩ, which is quieter.',
      },
      leds: {
        title: 'Two LEDs that alternate',
        low: 'Lit while low',
        high: 'Lit while high',
        label: 'One LED and 680 Ω run from Vcc to pin 3. Another LED and 680 Ω run from pin 3 to ground.',
        body: 'Each red LED takes 8 to 10 mA in its turn. Its longer lead goes towards Vcc. With a CMOS 555, use 2.2 kΩ.',
      },
    },
    esr: {
      title: 'Capacitor ESR and leakage',
      body: 'A capacitor’s equivalent series resistance (ESR) adds a voltage step each time the current reverses, so the thresholds are reached early. With resistors of 1 kΩ and up, an ESR of an ohm or so changes the timing by well under 1 %. It rises in old or cold electrolytics.\n\nLeakage and tolerance usually matter more. An electrolytic may be 20 % off its marked value. The app assumes that it leaks like a resistor of 2000 s / C, which stretches a 5-minute pulse by 13 % and stops one of 20 minutes. Its datasheet allows far more, but a sound part seldom nears that limit. For longer times, count faster pulses with a 4060.\n\nX7R ceramics change with temperature and lose capacitance under DC. Film and C0G are the steadiest, but come only in small values.',
    },
    decoupling: {
      title: 'Decoupling',
      body: 'A bipolar 555 draws a spike of 100 mA or more each time its output switches, which can retrigger it or upset nearby chips. Put a 100 nF ceramic right at the supply pins, and add 10 µF or so when the leads are long or the load is heavy. CMOS versions draw far less but still need the 100 nF.\n\nA 10 nF capacitor on CONT keeps supply noise off the thresholds.',
    },
    filtering: {
      title: 'PWM filtering',
      body: 'An RC low-pass turns PWM into a steady voltage: the duty D times the output’s high level. Peak-to-peak ripple is about D · (1 − D) / (f · R · C) of the swing, and is worst at 50 %. There, 1 % ripple needs R · C of 25 periods.\n\nThe output settles to within 1 % in 4.6 · R · C, so less ripple means a slower response. Raising the frequency improves both. Keep the load at least 100 times R, or buffer the filter.',
    },
    misses: {
      title: 'Why a build misses',
      body: 'The usual cause is the capacitor. It may be 20 % off its marking, and no datasheet can say which way. A wrong C moves the frequency and leaves the duty alone.\n\nIf the duty is off too, look at the resistors and the wiring: a misread multiplier band, R1 and R2 swapped, or a diode the wrong way round.\n\nType your reading into “I measured…”. The app lists the causes that fit, and can work with your capacitor’s true value from then on.',
    },
  },
} as const;

export const es: Translated<typeof en> = {
  guide: {
    formulas: {
      title: 'Circuitos y fórmulas',
      body: 'Un potenciómetro P en serie con una resistencia le suma w · P. Una tensión de control sustituye a ⅔ Vcc: el ln 2 del tiempo en alto pasa a ser ln((Vcc − Vctl/2) / (Vcc − Vctl)), y el ln 3 del pulso, ln(Vcc / (Vcc − Vctl)).\n\nMuchas calculadoras redondean 1 / ln 2 = 1,4427 a 1,44. Con 1 kΩ, 10 kΩ y 10 µF muestran 6,857 Hz, mientras que la fórmula exacta da 6,870 Hz.',
    },
    theory: {
      title: 'Cómo funciona un 555',
      body: 'Tres resistencias iguales dentro del chip fijan dos niveles, ⅓ y ⅔ de la alimentación. Cuando TRIG cae por debajo del nivel inferior se activa un biestable: la salida pasa a alto y el transistor de descarga se corta. Cuando THRES supera el nivel superior, el biestable se borra: la salida pasa a bajo y el transistor conduce.\n\nEl primer tiempo en alto de un oscilador es 1,585 veces los demás, porque C parte de 0 V.\n\nUna tensión en CONT sustituye al nivel superior, y su mitad pasa a ser el inferior. Al variarla se obtiene una sirena, un oscilador controlado por tensión o un modulador de pulsos.',
    },
    real: {
      title: 'Por qué difiere el circuito real',
      body: 'Los comparadores tardan de 0,1 a 0,6 µs en actuar y, mientras tanto, C rebasa el umbral. A 250 kHz un NE555 va un 30 % más lento.\n\nEl transistor de descarga tiene entre 6 y 75 Ω de resistencia. Con una R1 pequeña no puede llevar C hacia 0 V, lo que alarga el tiempo en bajo y puede dejar el ciclo de un astable por debajo del 50 %.\n\nEn el diodo del PWM caen unos 0,5 V, lo que frena la carga sobre todo con poca alimentación. A 5 V, un diseño de 721 Hz y 50 % funciona a unos 630 Hz y 56 %.\n\nLa capacidad de los pines importa por debajo de unos 200 pF, y las fugas por encima de 1 MΩ. «Piezas reales» tiene en cuenta todo esto con valores típicos. No conoce las tolerancias de tus piezas ni tu cableado.',
    },
    pinout: {
      title: 'Patillaje DIP-8',
      label: 'El encapsulado de ocho pines visto desde arriba, con el pin 1 a la izquierda de la muesca',
      GND: 'Masa.',
      TRIG: 'Por debajo de ⅓ Vcc pone la salida en alto. Prevalece sobre THRES.',
      OUT: 'La salida.',
      RESET:
        'Fuerza la salida a bajo por debajo de unos 0,7 V, o de 1,1 V en un TLC555. Conéctalo a Vcc si no lo usas.',
      CONT: 'El nivel superior. Añade 10 nF a masa si no le aplicas tensión.',
      THRES: 'Por encima de ⅔ Vcc pone la salida en bajo.',
      DISCH: 'Conduce a masa mientras la salida está en bajo.',
      VCC: 'La alimentación positiva.',
      dual: 'El NE556 tiene dos temporizadores, A y B, en 14 pines.',
    },
    load: {
      title: 'Cómo conectar una carga',
      body: 'Estos valores son para un NE555 a 9 V. Los resultados de la app no incluyen estas piezas. En el circuito de onda cuadrada, cualquier carga en la salida cambia además los tiempos.',
      relay: {
        title: 'Un relé o motor, con un transistor',
        coil: 'Relé o motor',
        label:
          'El pin 3 va por 1 kΩ a la base de un BC337, con el emisor a masa. La carga une su colector con Vcc y lleva un 1N4001 en paralelo, con el cátodo a Vcc. Para un PWM rápido, usa un Schottky como el 1N5819.',
        body: 'La carga se activa con la salida en alto y recibe casi toda la alimentación. Sirve hasta 150 mA; para más, usa un MOSFET de nivel lógico. La franja del diodo va a Vcc: absorbe el pico de la bobina al cortarla.\n\nPara que se active con la salida en bajo, inviértelo: un BC327 con el emisor a Vcc, y la carga y el diodo a masa. Un NE555 necesita entonces 680 Ω entre base y emisor para cortarlo.',
      },
      speaker: {
        title: 'Un altavoz, con un condensador',
        label: 'El pin 3 va al positivo de 100 µF y sigue por 100 Ω y un altavoz de 8 Ω hasta masa.',
        body: 'El condensador aparta la continua del altavoz, y su patilla + va al pin 3. La resistencia limita la corriente a unos 35 mA. Con un 555 CMOS usa 1 kΩ, que suena más bajo.',
      },
      leds: {
        title: 'Dos LED que se alternan',
        low: 'Luce en bajo',
        high: 'Luce en alto',
        label: 'Un LED y 680 Ω van de Vcc al pin 3. Otro LED y 680 Ω van del pin 3 a masa.',
        body: 'Por cada LED rojo pasan de 8 a 10 mA en su turno. Su patilla larga va hacia Vcc. Con un 555 CMOS usa 2,2 kΩ.',
      },
    },
    esr: {
      title: 'ESR y fugas del condensador',
      body: 'La resistencia serie equivalente (ESR) de un condensador añade un escalón de tensión cada vez que la corriente se invierte, y los umbrales se alcanzan antes. Con resistencias de 1 kΩ o más, una ESR de alrededor de un ohmio cambia los tiempos bastante menos del 1 %. Aumenta en los electrolíticos viejos o fríos.\n\nLas fugas y la tolerancia suelen importar más. Un electrolítico puede desviarse un 20 % de su valor marcado. La app supone que su fuga equivale a una resistencia de 2000 s / C, lo que alarga un 13 % un pulso de 5 minutos y detiene uno de 20. Su hoja de datos admite mucha más, pero una pieza en buen estado rara vez se acerca a ese límite. Para tiempos más largos, cuenta pulsos más rápidos con un 4060.\n\nLos cerámicos X7R varían con la temperatura y pierden capacidad con tensión continua. Los de película y los C0G son los más estables, pero solo se venden en valores pequeños.',
    },
    decoupling: {
      title: 'Desacoplo',
      body: 'Un 555 bipolar consume un pico de 100 mA o más cada vez que conmuta su salida, lo que puede redispararlo o afectar a los chips cercanos. Pon un cerámico de 100 nF junto a los pines de alimentación y añade unos 10 µF si los cables son largos o la carga es grande. Las versiones CMOS consumen mucho menos, pero también necesitan los 100 nF.\n\nUn condensador de 10 nF en CONT aparta de los umbrales el ruido de la alimentación.',
    },
    filtering: {
      title: 'Filtrado de PWM',
      body: 'Un filtro RC de paso bajo convierte el PWM en una tensión continua: el ciclo de trabajo D por el nivel alto de la salida. El rizado de pico a pico es de aproximadamente D · (1 − D) / (f · R · C) de la excursión, y es máximo al 50 %. En ese caso, un rizado del 1 % exige un R · C de 25 periodos.\n\nLa salida se estabiliza al 1 % en 4,6 · R · C, así que menos rizado supone una respuesta más lenta. Subir la frecuencia mejora ambas cosas. Mantén la carga en al menos 100 veces R, o pon un seguidor tras el filtro.',
    },
    misses: {
      title: 'Por qué falla un montaje',
      body: 'La causa habitual es el condensador. Puede desviarse un 20 % de su marcado, y ninguna hoja de datos dice hacia dónde. Un C equivocado cambia la frecuencia y deja igual el ciclo de trabajo.\n\nSi el ciclo también falla, revisa las resistencias y el cableado: una banda multiplicadora mal leída, R1 y R2 intercambiadas o un diodo al revés.\n\nEscribe tu medida en «He medido…». La app enumera las causas que encajan y puede trabajar desde entonces con el valor real de tu condensador.',
    },
  },
};
