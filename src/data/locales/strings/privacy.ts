import type { Translated } from '../../../types/words';

/** docs/privacy.md carries the same text, for the owner to host. */
export const en = {
  privacy: {
    body: 'This app collects no data. It has no account, no analytics and no tracking, and its banner is its own.\n\nYour designs, capacitors, settings and work in progress stay on your device. They leave it only in a file that you choose to share. Deleting the app deletes them.\n\nBuying or restoring Pro goes through the App Store or Google Play, under that store’s own privacy policy. The app asks the store for the price and whether you own Pro, and keeps the receipt’s ID on your device. It never sees your payment details.',
    publisher: 'This app is published by {{name}}. Send any question about privacy to {{contact}}.',
  },
} as const;

export const es: Translated<typeof en> = {
  privacy: {
    body: 'Esta app no recoge datos. No tiene cuentas, analítica ni rastreo, y su anuncio es propio.\n\nTus diseños, condensadores, ajustes y trabajo en curso se quedan en tu dispositivo. Solo salen de él en un archivo que tú decidas compartir. Al borrar la app se borran con ella.\n\nLa compra o la restauración de Pro pasa por App Store o Google Play, según la política de privacidad de esa tienda. La app pregunta a la tienda el precio y si tienes Pro, y guarda el identificador del recibo en tu dispositivo. Nunca ve tus datos de pago.',
    publisher: 'Esta app la publica {{name}}. Envía cualquier consulta sobre privacidad a {{contact}}.',
  },
};
