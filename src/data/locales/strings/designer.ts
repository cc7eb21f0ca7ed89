import type { Translated } from '../../../types/words';

export const en = {
  figure: {
    frequency: 'Frequency',
    period: 'Period',
    high: 'High time',
    low: 'Low time',
    duty: 'Duty cycle',
    firstHigh: 'First high after power-on',
    tauCharge: 'τ charge',
    tauDischarge: 'τ discharge',
    supplyDischarging: 'Supply current, discharging',
    supplyAverage: 'Supply current, average',
    outputAverage: 'Average output',
  },
  monoFigure: {
    high: 'Pulse length',
    supplyDischarging: 'Supply current, idle',
    supplyAverage: 'Supply current, in the pulse',
  },
  designer: {
    duty: 'duty',
    invalid: 'Fix the marked field to see results.',
    incomplete: 'Fill in every value to see results.',
    needed: 'The Designer has a value that is missing or out of range. Fix it first.',
    warnings: 'Warnings: {{total}}',
    filterTitle: 'Low-pass filter',
    filter: '{{r}} and {{c}} hold ripple to 1 % of the swing, and settle in {{settling}}.',
    noFilter: 'This signal is too slow to smooth with an RC filter. Raise its frequency.',
    optimise: 'Find parts for this signal',
  },
  verdict: {
    agrees: 'Real parts are within {{limit}} % of the formula',
    slower: '{{change}} slower',
    faster: '{{change}} faster',
    longer: 'High {{change}} longer',
    shorter: 'High {{change}} shorter',
    neverOscillates: 'Will not oscillate',
    neverTimesOut: 'Will not time out',
  },
  cause: {
    diode: 'the diode’s forward drop',
    delay: 'the chip’s switching delays',
    discharge: 'the discharge pin’s resistance',
    capacitance: 'the pins’ capacitance',
    leakage: 'leakage current',
  },
  warningName: {
    'low-resistance': 'Low resistance',
    power: 'Too much power',
    'too-fast': 'Too fast for this chip',
    'chip-leakage': 'Resistance too high for this chip',
    'capacitor-leakage': 'Needs a low-leakage capacitor',
    stalls: 'Stalls',
  },
  warning: {
    lowResistance:
      'A resistor under 1 kΩ wastes current and upsets the timing. Raise it, and lower C to match.',
    resistor:
      '{{r}} averages {{actual}}, and a common resistor takes {{limit}}. Raise {{r}} or lower the supply.',
    pin: 'The discharge pin carries {{actual}}, and the {{chip}} allows {{limit}}. Use larger resistors and a smaller C.',
    frequency: 'This is over the {{chip}}’s limit of {{limit}}. Raise R or C, or choose a faster chip.',
    pulse: 'The {{chip}}’s shortest pulse is {{limit}}. Raise R or C, or choose a faster chip.',
    chipLeakage:
      'The charging resistance is over the {{chip}}’s limit of {{limit}} at this supply. Lower it and raise C, or choose a CMOS chip.',
    capacitorLeakage:
      'An electrolytic may leak {{leakage}}, and only {{charging}} charges it near the threshold. Use a film, ceramic or low-leakage capacitor. For minutes and up, use a faster astable with a counter.',
    cannotCharge:
      'Leakage keeps C below the threshold. Lower the resistors or the control voltage, or choose a CMOS chip.',
    cannotDischarge: 'The discharge pin cannot pull C down against {{r}}. Raise {{r}}.',
  },
  graph: {
    time: 'Time',
    output: 'Output',
    capacitor: 'Capacitor',
    trigger: 'Trigger',
    high: 'High',
    low: 'Low',
    open: 'Opens the waveform at full size',
    oscillator:
      'Graph of the output and the capacitor. High for {{high}}, then low for {{low}}. The capacitor swings from {{from}} to {{to}}.',
    oneShot:
      'Graph of the trigger, the output and the capacitor. Each trigger gives a pulse of {{high}}, while the capacitor charges to {{to}}.',
  },
  waveform: {
    cursor: 'Cursor',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    reset: 'Reset zoom',
    fromPowerOn: 'From power-on',
    envelope: 'Worst-case envelope',
    badTolerances: 'The envelope needs valid values on the Tolerance screen.',
    stalledCorners: 'Some worst-case units stall, and are not drawn.',
  },
} as const;

export const es: Translated<typeof en> = {
  figure: {
    frequency: 'Frecuencia',
    period: 'Periodo',
    high: 'Tiempo en alto',
    low: 'Tiempo en bajo',
    duty: 'Ciclo de trabajo',
    firstHigh: 'Primer alto tras encender',
    tauCharge: 'τ de carga',
    tauDischarge: 'τ de descarga',
    supplyDischarging: 'Consumo en descarga',
    supplyAverage: 'Consumo medio',
    outputAverage: 'Salida media',
  },
  monoFigure: {
    high: 'Duración del pulso',
    supplyDischarging: 'Consumo en reposo',
    supplyAverage: 'Consumo en el pulso',
  },
  designer: {
    duty: 'ciclo',
    invalid: 'Corrige el campo marcado para ver los resultados.',
    incomplete: 'Completa los valores para ver los resultados.',
    needed: 'En el Diseñador falta un valor o hay uno fuera de rango. Corrígelo primero.',
    warnings: 'Avisos: {{total}}',
    filterTitle: 'Filtro de paso bajo',
    filter: '{{r}} y {{c}} limitan el rizado al 1 % de la excursión y se estabilizan en {{settling}}.',
    noFilter: 'Esta señal es demasiado lenta para alisarla con un filtro RC. Sube su frecuencia.',
    optimise: 'Buscar piezas para esta señal',
  },
  verdict: {
    agrees: 'Las piezas reales difieren menos del {{limit}} %',
    slower: '{{change}} más lento',
    faster: '{{change}} más rápido',
    longer: 'Alto {{change}} más largo',
    shorter: 'Alto {{change}} más corto',
    neverOscillates: 'No oscilará',
    neverTimesOut: 'No temporizará',
  },
  cause: {
    diode: 'la caída del diodo',
    delay: 'los retardos del chip',
    discharge: 'resistencia de descarga',
    capacitance: 'capacidad de los pines',
    leakage: 'la corriente de fuga',
  },
  warningName: {
    'low-resistance': 'Resistencia baja',
    power: 'Demasiada potencia',
    'too-fast': 'Demasiado rápido para este chip',
    'chip-leakage': 'Demasiada resistencia para este chip',
    'capacitor-leakage': 'Necesita un condensador de baja fuga',
    stalls: 'Se detiene',
  },
  warning: {
    lowResistance:
      'Una resistencia de menos de 1 kΩ gasta corriente y altera los tiempos. Súbela y baja C en proporción.',
    resistor:
      '{{r}} disipa {{actual}} de media y una resistencia común admite {{limit}}. Sube {{r}} o baja la alimentación.',
    pin: 'Por el pin de descarga pasan {{actual}} y el {{chip}} admite {{limit}}. Usa resistencias mayores y un C menor.',
    frequency: 'Supera el límite de {{limit}} del {{chip}}. Sube R o C, o elige un chip más rápido.',
    pulse: 'El pulso más corto del {{chip}} es de {{limit}}. Sube R o C, o elige un chip más rápido.',
    chipLeakage:
      'La resistencia de carga supera el límite de {{limit}} del {{chip}} con esta alimentación. Bájala y sube C, o elige un chip CMOS.',
    capacitorLeakage:
      'Un electrolítico puede tener {{leakage}} de fuga y cerca del umbral solo lo cargan {{charging}}. Usa un condensador de película, cerámico o de baja fuga. Para minutos o más, usa un astable más rápido con un contador.',
    cannotCharge:
      'Las fugas impiden que C llegue al umbral. Baja las resistencias o la tensión de control, o elige un chip CMOS.',
    cannotDischarge: 'El pin de descarga no puede vaciar C frente a {{r}}. Sube {{r}}.',
  },
  graph: {
    time: 'Tiempo',
    output: 'Salida',
    capacitor: 'Condensador',
    trigger: 'Disparo',
    high: 'Alto',
    low: 'Bajo',
    open: 'Abre la forma de onda a tamaño completo',
    oscillator:
      'Gráfica de la salida y del condensador. En alto {{high}} y después en bajo {{low}}. El condensador oscila entre {{from}} y {{to}}.',
    oneShot:
      'Gráfica del disparo, la salida y el condensador. Cada disparo da un pulso de {{high}} mientras el condensador se carga hasta {{to}}.',
  },
  waveform: {
    cursor: 'Cursor',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    reset: 'Restablecer el zoom',
    fromPowerOn: 'Desde el encendido',
    envelope: 'Envolvente del peor caso',
    badTolerances: 'La envolvente necesita valores válidos en la pantalla Tolerancia.',
    stalledCorners: 'Algunas unidades extremas se detienen y no se dibujan.',
  },
};
