import type { ReactNode } from 'react';
import { FormScroll } from '../controls/FormScroll';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';

export function Privacy(): ReactNode {
  const { t } = useWords();
  return (
    <Page name="privacy">
      <FormScroll typed={false}>
        {t('privacy.body')
          .split('\n\n')
          .map((paragraph) => (
            <Txt key={paragraph}>{paragraph}</Txt>
          ))}
      </FormScroll>
    </Page>
  );
}
