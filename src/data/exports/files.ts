import type { TextFile } from '../../types/services';
import { isSuggestedName, suggestedName } from '../locales/names';
import type { Words } from '../locales/words';
import { analyse } from '../timer/analyse';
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

export function textFile(kind: TextExport, given: Exported, words: Words): TextFile {
  const { analysis } = given;
  const { circuit } = analysis;
  // A suggested name states a figure, and a list of parts gives the figure of their markings.
  const misleads = kind !== 'netlist' && circuit.measuredC && isSuggestedName(given.name);
  const name = misleads
    ? suggestedName(analyse({ ...circuit, measuredC: undefined }), 'real', words)
    : given.name;
  const design = { ...given, name };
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
      // Android adds .txt to a name that it does not know as plain text.
      return {
        ...PLAIN,
        mimeType: 'application/octet-stream',
        name: fileName(name, '.cir'),
        contents: netlistOf(analysis, name),
      };
  }
}
