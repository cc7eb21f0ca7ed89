import type { ReactNode } from 'react';
import config from '../../../app.json';
import { Prose } from '../controls/content/Prose';
import { Txt } from '../controls/content/Txt';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';

const { publisher } = config.expo.extra;

export function Privacy(): ReactNode {
  const { t } = useWords();
  return (
    <Page name="privacy">
      <FormScroll typed={false}>
        <Prose text={t('privacy.body')} />
        {publisher.name !== '' && (
          <Txt testID="publisher" selectable>
            {t('privacy.publisher', publisher)}
          </Txt>
        )}
      </FormScroll>
    </Page>
  );
}
