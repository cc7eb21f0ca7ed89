import type { ReactNode } from 'react';
import type { Analysis } from '../../types/timer';
import { EmptyState } from '../controls/EmptyState';
import { Page } from './Page';
import { type PageName, useRoutes } from '../state/routes';
import { useResults } from '../state/results';
import { useWords } from '../controls/words';

export function ToDesigner({ id, message }: { readonly id: string; readonly message: string }): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  return (
    <EmptyState
      id={id}
      message={message}
      action={t('action.toDesigner')}
      onPress={() => routes.navigate('designer')}
    />
  );
}

interface CircuitPageProps {
  readonly name: PageName;
  readonly children: (analysis: Analysis) => ReactNode;
}

/** A page about the Designer's circuit, which has nothing to show until that is valid. */
export function CircuitPage({ name, children }: CircuitPageProps): ReactNode {
  const { t } = useWords();
  const analysis = useResults((results) => results.analysis);
  return (
    <Page name={name}>
      {analysis ? children(analysis) : <ToDesigner id="needs-circuit" message={t('designer.needed')} />}
    </Page>
  );
}
