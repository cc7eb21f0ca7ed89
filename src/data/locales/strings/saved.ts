import type { Translated } from '../../../types/words';

export const en = {
  junkbox: {
    empty:
      'Your junkbox is empty. Add the capacitors you have, and the Reverse Designer can build with them.',
    addFirst: 'Add your first capacitor',
    add: 'Add a capacitor',
    edit: 'Edit capacitor',
    value: 'Value',
    quantity: 'Quantity',
    note: 'Note',
    stock: '{{quantity}} in stock',
  },
  history: {
    empty: 'No saved designs yet. Tap Save in the Designer to keep one.',
    hint: 'Tap to load, swipe left to delete, hold to rename.',
    used: '{{used}} of {{limit}} free designs used.',
    name: 'Name',
    saveTitle: 'Save design',
    rename: 'Rename',
    more: 'Rename or delete {{name}}',
  },
  settings: {
    language: 'Language',
    system: 'System',
    defaultSeries: 'Default series',
    defaultChip: 'Default chip',
    defaults: 'The Designer starts with these each time the app opens.',
    units: 'Units',
    prefixed: 'Prefixes',
    base: 'Base units',
    privacy: 'This app has no account and collects no data. Nothing leaves your device unless you share it.',
  },
  notice: {
    saved: 'Saved to History.',
    deleted: 'Deleted.',
    cannotSave: 'Complete the design before saving it.',
    unreadable: 'Your saved data could not be read. It is untouched; restart the app to try again.',
    damaged: 'Some saved data is damaged and was left out. The original is kept on this device.',
    writeFailed:
      'Could not save to this device. The change lasts until you close the app; free some space and save again.',
    full: 'Storage for this list is full, so this was not saved. Delete some entries first.',
    purchaseFailed: 'The purchase did not go through. Check your connection and try again.',
    restoreFailed: 'Could not reach the store. Check your connection and try again.',
    nothingToRestore: 'No earlier purchase was found for this store account.',
    sharingUnavailable: 'Sharing is not available on this device.',
    shareFailed: 'The file could not be shared. Free some space and try again.',
    badTolerances: 'The report needs valid values on the Tolerance screen.',
  },
} as const;

export const es: Translated<typeof en> = {
  junkbox: {
    empty: 'Tu cajón está vacío. Añade los condensadores que tengas y el diseño inverso podrá usarlos.',
    addFirst: 'Añade tu primer condensador',
    add: 'Añadir un condensador',
    edit: 'Editar condensador',
    value: 'Valor',
    quantity: 'Cantidad',
    note: 'Nota',
    stock: 'Cantidad: {{quantity}}',
  },
  history: {
    empty: 'Aún no hay diseños guardados. Toca Guardar en el Diseñador para conservar uno.',
    hint: 'Toca para cargar, desliza a la izquierda para eliminar y mantén pulsado para renombrar.',
    used: 'Usas {{used}} de {{limit}} diseños gratuitos.',
    name: 'Nombre',
    saveTitle: 'Guardar diseño',
    rename: 'Renombrar',
    more: 'Renombrar o eliminar {{name}}',
  },
  settings: {
    language: 'Idioma',
    system: 'Sistema',
    defaultSeries: 'Serie predeterminada',
    defaultChip: 'Chip predeterminado',
    defaults: 'El Diseñador empieza con estos valores cada vez que abres la app.',
    units: 'Unidades',
    prefixed: 'Prefijos',
    base: 'Unidades base',
    privacy: 'Esta app no tiene cuentas ni recoge datos. Nada sale de tu dispositivo salvo que lo compartas.',
  },
  notice: {
    saved: 'Guardado en el Historial.',
    deleted: 'Eliminado.',
    cannotSave: 'Completa el diseño antes de guardarlo.',
    unreadable:
      'No se pudieron leer tus datos guardados. Siguen intactos; reinicia la app para volver a intentarlo.',
    damaged:
      'Parte de los datos guardados está dañada y se ha omitido. El original se conserva en este dispositivo.',
    writeFailed:
      'No se pudo guardar en el dispositivo. El cambio dura hasta que cierres la app; libera espacio y guarda de nuevo.',
    full: 'Esta lista ha llenado su espacio y no se ha guardado el cambio. Elimina antes algunas entradas.',
    purchaseFailed: 'La compra no se completó. Revisa la conexión e inténtalo de nuevo.',
    restoreFailed: 'No se pudo conectar con la tienda. Revisa la conexión e inténtalo de nuevo.',
    nothingToRestore: 'No se encontró ninguna compra anterior en esta cuenta de la tienda.',
    sharingUnavailable: 'Este dispositivo no permite compartir.',
    shareFailed: 'No se pudo compartir el archivo. Libera espacio e inténtalo de nuevo.',
    badTolerances: 'El informe necesita valores válidos en la pantalla Tolerancia.',
  },
};
