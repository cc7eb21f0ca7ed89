import type { TextFile } from '../../types/services';
import type { Words } from '../locales/words';
import { bomCsv, bomText, type Exported } from './bom';
import { netlistOf } from './netlist';

export type TextExport = 'bomText' | 'bomCsv' | 'netlist';

/** Signs that change what a number means, in forms that every file system and URI takes. */
const SIGNS: readonly (readonly [RegExp, string])[] = [
  [/%/g, 'pct'],
  [/(?<=\d)\/(?=\d)/g, '\u2215'],
  [/(?<=\d):(?=\d)/g, '\u2236'],
  [/(?<=^|\s)-(?=[\d.,])/g, '\u2212'],
  [/(?<!\w)(?=[.,]\d)/g, '0'],
];

/** Letters and signs of any script, with the decimal mark inside a number. It leaves out invisible controls. */
const WORD = /(?:[a-z0-9\u00a1-\u1fff\u2030-\u205e\u2070-\ufefe\uff00-\uffef]|(?<=\d)[.,](?=\d))+/gi;

/** The prefix rules out hidden files and names like CON. */
export function fileName(name: string, ending: string): string {
  const signed = SIGNS.reduce((text, [sign, safe]) => text.replace(sign, safe), name.normalize('NFC'));
  return ['555', ...(signed.match(WORD) ?? [])].join('-') + ending;
}

const PLAIN = { mimeType: 'text/plain', uti: 'public.plain-text' };

export function textFile(kind: TextExport, design: Exported, words: Words): TextFile {
  const { name, analysis } = design;
  switch (kind) {
    case 'bomText':
      return { ...PLAIN, name: fileName(name, '-bom.txt'), contents: bomText(design, words) };
    case 'bomCsv':
      return {
        mimeType: 'text/csv',
        uti: 'public.comma-separated-values-text',
        name: fileName(name, '-bom.csv'),
        contents: bomCsv(design, words),
      };
    case 'netlist':
      // Android may add .txt to a file that is shared as plain text.
      return {
        ...PLAIN,
        mimeType: 'application/octet-stream',
        name: fileName(name, '.cir'),
        contents: netlistOf(analysis, name),
      };
  }
}
