import type { ReactNode } from 'react';
import type { PersistedStore } from '../../data/saved/persistedStore';
import { EmptyState } from '../controls/content/EmptyState';
import { useWords } from '../controls/words';

/** Stands in for a list that looks empty only because it could not be read. */
export function Unread({
  id,
  list,
}: {
  readonly id: string;
  readonly list: Pick<PersistedStore<unknown>, 'retry'>;
}): ReactNode {
  const { t } = useWords();
  return (
    <EmptyState
      id={`${id}-unread`}
      message={t('history.unread')}
      action={t('action.retry')}
      onPress={list.retry}
    />
  );
}
