import type { ReactNode } from 'react';
import { FormScroll } from '../controls/FormScroll';
import { Prose } from '../controls/Prose';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';

export function Privacy(): ReactNode {
  const { t } = useWords();
  return (
    <Page name="privacy">
      <FormScroll typed={false}>
        <Prose text={t('privacy.body')} />
      </FormScroll>
    </Page>
  );
}
