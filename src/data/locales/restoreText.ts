import type { Design, JunkCap, Settings } from '../../types/saved';
import { OPTIONAL_INPUT_NAMES, OPTIONAL_INPUTS } from '../forms/optionalInputs';
import { TOLERANCE_FIELDS, toleranceEntries, toleranceFormOf } from '../forms/tolerance';
import { dielectricOf } from '../parts/capacitors';
import { fittedParts, refOf } from '../parts/timingParts';
import { circuitOf, leadIn } from '../saved/designs';
import type { Conflict, Restore, Restored } from '../saved/restore';
import { textUnder } from '../values/entry';
import { formatPart } from '../values/format';
import { languageName, loadText, namedPartsText, partText, seriesName, setupText } from './names';
import type { Words } from './words';

/** "Units: Base units · Default chip: TLC555"; nothing if there are none. */
export function settingsText(settings: Partial<Settings>, words: Words): string | undefined {
  const { t } = words;
  const { language, units, defaultSeries, defaultChipId } = settings;
  const named = [
    language && `${t('settings.language')}: ${languageName(language, words)}`,
    units && `${t('settings.units')}: ${t(`settings.${units}`)}`,
    defaultSeries && `${t('settings.defaultSeries')}: ${seriesName(defaultSeries, words)}`,
    defaultChipId && `${t('settings.defaultChip')}: ${defaultChipId}`,
  ];
  return named.filter(Boolean).join(' · ') || undefined;
}

/** What a restore brought in, and what it left out and why. */
export function restoredText(restored: Restored, words: Words): string {
  const { t } = words;
  const { designs, capacitors, left } = restored;
  const settings = settingsText(restored.settings, words);
  const reasons = (Object.keys(left) as (keyof typeof left)[]).filter((reason) => left[reason] > 0);
  return [
    ...(left.limit + left.full + left.foreign === 0 ? [t('restore.whole')] : []),
    t('restore.added', { designs, capacitors }),
    ...(settings ? [t('restore.set', { settings })] : []),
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
    year: 'numeric',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: 'numeric',
  });
  const detailsOf = (design: Design): (string | false | undefined)[] => {
    const circuit = circuitOf(design);
    const kind = t(`dielectric.${dielectricOf(circuit)}`);
    const entries = toleranceEntries(toleranceFormOf(design.tolerances), circuit);
    return [
      design.name,
      circuit.pot > 0 && t('restore.potOn', { part: refOf(circuit.potOn, circuit.topology) }),
      circuit.pot > 0 && `${t('field.wiper')} ${formatPart(100 * circuit.wiper, 'percent', style)}`,
      ...OPTIONAL_INPUT_NAMES.map(
        (name) =>
          circuit[name] !== undefined &&
          `${t(`field.${name}`)} ${formatPart(circuit[name], OPTIONAL_INPUTS[name].quantity, style)}`,
      ),
      circuit.load !== undefined && loadText(circuit, words),
      design.dielectric ? kind : t('restore.assumed', { kind }),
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
  // A later release's fields, and those that the circuit does not use, have no words here.
  const apart = (here: string, inFile: string): Conflict<string> => ({
    here,
    inFile: inFile === here ? `${inFile} · ${t('restore.unseen')}` : inFile,
  });
  return [
    ...designs.slice(0, most).map(({ here, inFile }) => {
      const texts = apart(designText(here, inFile), designText(inFile, here));
      return {
        name: here.name,
        here: `${texts.here} · ${dates.format(here.updatedAt)}`,
        inFile: `${texts.inFile} · ${dates.format(inFile.updatedAt)}`,
      };
    }),
    ...capacitors.slice(0, most).map(({ here, inFile }) => ({
      name: partText('c', here.value, words),
      ...apart(capacitorText(here, here.value), capacitorText(inFile, here.value)),
    })),
  ];
}
