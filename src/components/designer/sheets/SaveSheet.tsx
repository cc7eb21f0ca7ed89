import { type ReactNode, useState } from 'react';
import { withOwn } from '../../../data/designer/edits';
import { circuitFormOf } from '../../../data/designer/form';
import { isSuggestedName, suggestedName } from '../../../data/locales/names';
import { contentsOf, isSameCircuit, roomFor } from '../../../data/saved/designs';
import { newRecord, withRecord } from '../../../data/saved/records';
import { oneLine } from '../../../data/values/designName';
import type { Design } from '../../../types/saved';
import type { Analysis } from '../../../types/timer';
import type { Closable } from '../../controls/layout/Sheet';
import { useWords } from '../../controls/words';
import { type NameAction, NameSheet } from '../../saved/NameSheet';
import { useAppState } from '../../state/appState';
import { useDesigner, useIsPro, useOpenDesign, useTerms } from '../../state/hooks';
import { updateRecord } from '../../state/recordActions';
import { useRoutes } from '../../state/routes';

export function SaveSheet({ analysis, onClose }: Closable & { readonly analysis: Analysis }): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const app = useAppState();
  const { designs, forms, notices, services, view } = app;
  const isPro = useIsPro();
  const opened = useOpenDesign();
  const own = useDesigner(circuitFormOf);
  const suggested = suggestedName(analysis, own.lead, words, useTerms());
  const { id } = analysis.circuit.topology;
  const [unsaved] = useState(view.store.getState().unsaved);
  const contents = contentsOf(analysis.circuit, own);

  function store(design: Design): void {
    if (!designs.update(withRecord(design))) return;

    forms.designer.amend((form) => withOwn(form, { designId: design.id }));
    designs.whenStored(() => notices.confirm('saved', design.name));
  }

  async function saveAsNew(name: string): Promise<void> {
    // After a failed write the design is already in the list, and saving again must not make a second.
    if (opened?.name === name && isSameCircuit(opened, analysis.circuit) && !(await designs.stored()))
      return store({ ...opened, ...contents });
    if (roomFor(designs.store.getState().records, isPro) === 0) {
      view.store.setState({ unsaved: { id, name } });
      return routes.navigate('historyFull');
    }
    const record = newRecord(services);
    return store({ ...record, name, ...contents, updatedAt: record.createdAt });
  }

  const update = (design: Design, name: string): void =>
    updateRecord(app, designs, [design], { ...design, ...contents, name, updatedAt: services.now() }, name);

  // A name that the app suggested states a figure, and would misstate it once the circuit has changed.
  const offered = opened && !isSuggestedName(opened.name) ? opened.name : suggested;

  function actionsFor(name: string): NameAction[] {
    const asNew = {
      testID: 'save-confirm',
      label: t(opened ? 'history.saveAsNew' : 'action.save'),
      onSave: saveAsNew,
    };
    if (!opened) return [asNew];
    const over = {
      testID: 'save-update',
      label: t('history.update', { name: opened.name }),
      onSave: () => update(opened, name),
    };
    return name === oneLine(offered) ? [over, asNew] : [asNew, over];
  }

  return (
    <NameSheet
      title={t('history.saveTitle')}
      name={unsaved?.id === id && !isSuggestedName(unsaved.name) ? unsaved.name : offered}
      own={opened}
      ownNameHint={t('history.sameName')}
      actionsFor={actionsFor}
      onClose={() => {
        view.store.setState({ unsaved: undefined });
        onClose();
      }}
    />
  );
}
