import type { Design, JunkCap } from '../../types/saved';
import { circuitOf } from '../saved/designs';
import type { Conflict, Restore, Restored } from '../saved/restore';
import { fittedParts } from '../timer/parts';
import { namedPartsText, partText, setupText } from './names';
import type { Words } from './words';

/** What a restore brought in, and what it left out and why. */
export function restoredText({ designs, capacitors, replaced, left }: Restored, { t }: Words): string {
  const reasons = (Object.keys(left) as (keyof typeof left)[]).filter((reason) => left[reason] > 0);
  return [
    ...(left.limit + left.full + left.foreign === 0 ? [t('restore.whole')] : []),
    t('restore.added', { designs, capacitors }),
    ...(replaced > 0 ? [t('restore.replaced', { total: replaced })] : []),
    ...reasons.map((reason) => t(`restore.left.${reason}`, { total: left[reason] })),
  ].join(' ');
}

interface ConflictText extends Conflict<string> {
  readonly name: string;
}

/** The first few records that differ, each as both sides have it. */
export function conflictTexts({ designs, capacitors }: Restore, most: number, words: Words): ConflictText[] {
  const { t, region } = words;
  const dates = new Intl.DateTimeFormat(region.tag, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: 'numeric',
  });
  const designText = (design: Design, name: string): string => {
    const circuit = circuitOf(design);
    return [
      ...(design.name === name ? [] : [design.name]),
      setupText(circuit, words),
      namedPartsText(circuit, fittedParts(circuit), words),
      dates.format(design.updatedAt),
    ].join(' · ');
  };
  const capacitorText = ({ value, dielectric, quantity, note }: JunkCap, named: number): string =>
    [
      value !== named && partText('c', value, words),
      t(`dielectric.${dielectric}`),
      t('junkbox.stock', { quantity }),
      note,
    ]
      .filter(Boolean)
      .join(' · ');
  return [
    ...designs.slice(0, most).map(({ here, inFile }) => ({
      name: here.name,
      here: designText(here, here.name),
      inFile: designText(inFile, here.name),
    })),
    ...capacitors.slice(0, most).map(({ here, inFile }) => ({
      name: partText('c', here.value, words),
      here: capacitorText(here, here.value),
      inFile: capacitorText(inFile, here.value),
    })),
  ];
}
