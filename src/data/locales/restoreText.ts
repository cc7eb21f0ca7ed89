import type { Design, JunkCap } from '../../types/saved';
import { OPTIONAL_INPUT_NAMES, OPTIONAL_INPUTS } from '../forms/optionalInputs';
import { TOLERANCE_FIELDS, toleranceEntries, toleranceFormOf } from '../forms/tolerance';
import { circuitOf, leadIn } from '../saved/designs';
import type { Conflict, Restore, Restored } from '../saved/restore';
import { dielectricOf } from '../timer/capacitors';
import { fittedParts } from '../timer/parts';
import { textUnder } from '../values/entry';
import { formatPart } from '../values/format';
import { loadText, namedPartsText, partText, setupText } from './names';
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
  const { t, region, style } = words;
  const dates = new Intl.DateTimeFormat(region.tag, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: 'numeric',
  });
  const detailsOf = (design: Design): (string | false | undefined)[] => {
    const circuit = circuitOf(design);
    const entries = toleranceEntries(toleranceFormOf(design.tolerances), circuit);
    return [
      design.name,
      circuit.pot > 0 && `${t('field.wiper')} ${formatPart(100 * circuit.wiper, 'percent', style)}`,
      ...OPTIONAL_INPUT_NAMES.map(
        (name) =>
          circuit[name] !== undefined &&
          `${t(`field.${name}`)} ${formatPart(circuit[name], OPTIONAL_INPUTS[name].quantity, style)}`,
      ),
      circuit.load !== undefined && loadText(circuit, words),
      t(`dielectric.${dielectricOf(circuit)}`),
      design.measuredC !== undefined &&
        t('designer.measuredC', { value: partText('c', design.measuredC, words) }),
      ...TOLERANCE_FIELDS.map(
        (field) =>
          design.tolerances?.[field] !== undefined &&
          `${t(`tolerance.${field}`)} ${textUnder(entries[field], style.mark)}`,
      ),
      design.series !== 'none' && design.series,
      t(`answer.${leadIn(design)}`),
    ];
  };
  const designText = (design: Design, other: Design): string => {
    const shared = detailsOf(other);
    const circuit = circuitOf(design);
    return [
      ...detailsOf(design).filter((detail) => detail && !shared.includes(detail)),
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
      here: designText(here, inFile),
      inFile: designText(inFile, here),
    })),
    ...capacitors.slice(0, most).map(({ here, inFile }) => ({
      name: partText('c', here.value, words),
      here: capacitorText(here, here.value),
      inFile: capacitorText(inFile, here.value),
    })),
  ];
}
