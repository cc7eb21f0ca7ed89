import type { TextFile } from '../../types/services';
import type { Analysis } from '../../types/timer';
import type { Words } from '../locales/words';
import { bomCsv, bomText } from './bom';
import { netlistOf } from './netlist';

export type TextExport = 'bomText' | 'bomCsv' | 'netlist';

/** ASCII letters, digits and hyphens are safe in every file system and URI. The prefix rules out names like CON. */
export function fileName(name: string, ending: string): string {
  const words =
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[a-z0-9]+/gi) ?? [];
  return ['555', ...words].join('-') + ending;
}

const PLAIN = { mimeType: 'text/plain', uti: 'public.plain-text' };

export function textFile(kind: TextExport, analysis: Analysis, name: string, words: Words): TextFile {
  switch (kind) {
    case 'bomText':
      return { ...PLAIN, name: fileName(name, '-bom.txt'), contents: bomText(analysis.circuit, name, words) };
    case 'bomCsv':
      return {
        mimeType: 'text/csv',
        uti: 'public.comma-separated-values-text',
        name: fileName(name, '-bom.csv'),
        contents: bomCsv(analysis.circuit, name, words),
      };
    case 'netlist':
      return { ...PLAIN, name: fileName(name, '.cir'), contents: netlistOf(analysis, name) };
  }
}
