import type { ReactNode } from 'react';
import { Hint } from '../controls/content/Txt';
import { useWords } from '../controls/words';

/** Says that a list holds records which this release cannot show. */
export function ForeignNote({ total }: { readonly total: number }): ReactNode {
  const { t } = useWords();
  return (
    total > 0 && (
      <Hint testID="foreign-records" className="w-full max-w-2xl self-center px-4 pt-4">
        {t('history.foreign', { total })}
      </Hint>
    )
  );
}
