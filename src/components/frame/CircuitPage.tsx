import type { ReactNode } from 'react';
import { setupText } from '../../data/locales/names';
import type { Analysis } from '../../types/timer';
import { EmptyState } from '../controls/content/EmptyState';
import { useWords } from '../controls/words';
import { useResults } from '../state/hooks';
import { goHome, type PageName, useRoutes } from '../state/routes';
import { Page } from './Page';

interface ToDesignerProps {
  readonly id?: string;
  readonly message?: string;
}

export function ToDesigner({ id = 'needs-circuit', message }: ToDesignerProps): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  return (
    <EmptyState
      id={id}
      message={message ?? t('designer.needed')}
      action={t('action.toDesigner')}
      onPress={() => goHome(routes)}
    />
  );
}

interface CircuitPageProps {
  readonly name: PageName;
  readonly content: (props: { readonly analysis: Analysis }) => ReactNode;
}

/** A page about the Designer's circuit, which has nothing to show until that is valid. */
export function CircuitPage({ name, content: Content }: CircuitPageProps): ReactNode {
  const words = useWords();
  const analysis = useResults((results) => results.analysis);
  return (
    <Page name={name} subtitle={analysis && setupText(analysis.circuit, words)}>
      {analysis ? <Content analysis={analysis} /> : <ToDesigner />}
    </Page>
  );
}
