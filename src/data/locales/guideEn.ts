export const guideEn = {
  formulas: {
    title: 'Formulas',
    astable:
      'tHigh = ln 2 · (R1 + R2) · C\ntLow = ln 2 · R2 · C\nT = tHigh + tLow,  f = 1 / T\nduty = tHigh / T',
    mono: 'T = ln 3 · R · C ≈ 1.1 · R · C',
    pwm: 'tHigh = ln 2 · R1 · C\ntLow = ln 2 · R2 · C\nWith a control voltage:\ntHigh = R1 · C · ln((Vcc − Vctl/2) / (Vcc − Vctl))',
    body: 'Many calculators round 1 / ln 2 = 1.4427 to 1.44. For 1 kΩ, 10 kΩ and 10 µF they show 6.857 Hz, where the exact formula gives 6.870 Hz.',
  },
  theory: {
    title: 'How a 555 works',
    body: 'Three equal resistors inside the chip set two levels, ⅓ and ⅔ of the supply. When TRIG falls below the lower level, a latch sets: the output goes high and the discharge transistor turns off. When THRES rises above the upper level, the latch clears: the output goes low and the transistor turns on.\n\nIn an astable, C charges through R1 and R2 and discharges through R2 alone, so the formula’s duty is always over 50 %. The first high time is 1.585 times the others, because C starts from 0 V.\n\nIn a monostable, C is held empty until a trigger arrives, then charges once through R.\n\nIn PWM, a diode carries the charging current past R2, so R1 sets the high time and R2 the low time. A voltage on CONT replaces the upper level, and half of it becomes the lower one.',
  },
  real: {
    title: 'Why real circuits differ',
    body: 'The comparators take 0.1 to 0.6 µs to act, and C overshoots meanwhile. At 250 kHz an NE555 runs about 30 % slow.\n\nThe discharge transistor has some 6 to 75 Ω of resistance. With a small R1 it cannot pull C towards 0 V, which stretches the low time and can take an astable’s duty under 50 %.\n\nThe PWM diode drops about 0.5 V, which slows charging most at a low supply. At 5 V, a design for 721 Hz and 50 % runs near 630 Hz and 56 %.\n\nPin capacitance matters below about 200 pF, and leakage above about 1 MΩ. The real-parts estimate allows for all of these at typical values. It does not know your own parts’ tolerances, your load or your wiring.',
  },
  pinout: {
    title: 'DIP-8 pinout',
    label: 'The eight-pin package from above, with pin 1 to the left of the notch',
    GND: 'Ground.',
    TRIG: 'Below ⅓ Vcc, sets the output high. Overrides THRES.',
    OUT: 'The output.',
    RESET: 'Below about 0.7 V, forces the output low. Tie it to Vcc if unused.',
    CONT: 'The upper level. Add 10 nF to ground unless you drive it.',
    THRES: 'Above ⅔ Vcc, sets the output low.',
    DISCH: 'Conducts to ground while the output is low.',
    VCC: 'The positive supply.',
    dual: 'NE556: pin {{a}} (half A), {{b}} (half B).',
  },
  esr: {
    title: 'Capacitor ESR and leakage',
    body: 'A capacitor’s equivalent series resistance (ESR) adds a voltage step each time the current reverses, so the thresholds are reached early. With resistors of 1 kΩ and up, an ESR of an ohm or so changes the timing by well under 1 %. It rises in old or cold electrolytics.\n\nLeakage and tolerance usually matter more. An electrolytic may be 20 % off its marked value and leak microamps, enough to stop a long timer. X7R ceramics change with temperature and lose capacitance under DC. For steady timing, use film or C0G.',
  },
  decoupling: {
    title: 'Decoupling',
    body: 'A bipolar 555 draws a spike of 100 mA or more each time its output switches, which can retrigger it or upset nearby chips. Put a 100 nF ceramic right at the supply pins, and add 10 µF or so when the leads are long or the load is heavy. CMOS versions draw far less but still need the 100 nF.\n\nA 10 nF capacitor on CONT keeps supply noise off the thresholds.',
  },
  filtering: {
    title: 'PWM filtering',
    body: 'An RC low-pass turns PWM into a steady voltage: the duty D times the output’s high level. Peak-to-peak ripple is about D · (1 − D) / (f · R · C) of the swing, and is worst at 50 %. There, 1 % ripple needs R · C of 25 periods.\n\nThe output settles to within 1 % in 4.6 · R · C, so less ripple means a slower response. Raising the frequency improves both. Keep the load at least 100 times R, or buffer the filter.',
  },
} as const;
