import type { Translated } from '../../../types/words';

export const en = {
  pro: {
    title: 'Pro',
    locked: '{{feature}}, needs Pro',
    pitch: 'One purchase. No subscription.',
    historyFull:
      'The free version holds {{limit}} designs. Upgrade, or delete {{excess}} in History, to save this one.',
    tolerance: 'Tolerance analysis: worst-case corners, Monte Carlo, thermal drift and a tornado chart',
    envelope: 'The fastest and slowest unit on the waveform',
    pdf: 'PDF design reports',
    history: 'Unlimited design history',
    noAds: 'No ads',
    buy: 'Buy Pro',
    restore: 'Restore purchase',
    pending: 'Waiting for the store…',
    awaitingApproval: 'Your purchase is pending. Pro unlocks as soon as the store confirms it.',
    owned: 'Pro is unlocked. Thank you.',
    saveAgain: 'Go back and tap Save to keep your design.',
    test: 'This is a test purchase. Nothing is charged.',
    adLabel: 'Ad',
    ad: 'Pro: worst-case analysis, PDF reports, no ads',
    buyFor: 'Buy Pro for {{price}}',
  },
} as const;

export const es: Translated<typeof en> = {
  pro: {
    title: 'Pro',
    locked: '{{feature}}, requiere Pro',
    pitch: 'Un solo pago. Sin suscripción.',
    historyFull:
      'La versión gratuita guarda {{limit}} diseños. Pasa a Pro, o elimina {{excess}} en el Historial, para guardar este.',
    tolerance: 'Análisis de tolerancias: casos extremos, Montecarlo, deriva térmica y gráfico de tornado',
    envelope: 'La unidad más rápida y la más lenta en la forma de onda',
    pdf: 'Informes de diseño en PDF',
    history: 'Historial de diseños ilimitado',
    noAds: 'Sin anuncios',
    buy: 'Comprar Pro',
    restore: 'Restaurar compra',
    pending: 'Esperando a la tienda…',
    awaitingApproval: 'Tu compra está pendiente. Pro se activará en cuanto la tienda la confirme.',
    owned: 'Pro está activado. Gracias.',
    saveAgain: 'Vuelve atrás y toca Guardar para conservar tu diseño.',
    test: 'Es una compra de prueba. No se cobra nada.',
    adLabel: 'Anuncio',
    ad: 'Pro: análisis del peor caso, informes PDF y sin anuncios',
    buyFor: 'Comprar Pro por {{price}}',
  },
};
