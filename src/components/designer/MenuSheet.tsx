import type { ReactNode } from 'react';
import { Icon } from '../controls/Icon';
import { Row } from '../controls/Row';
import { Sheet } from '../controls/Sheet';
import { Txt } from '../controls/Txt';
import { PAGE_NAMES, useRoutes } from '../state/routes';
import { useIsPro } from '../state/selectors';
import { useWords } from '../controls/words';

export function MenuSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const isPro = useIsPro();
  return (
    <Sheet title={t('action.menu')} onClose={onClose}>
      {PAGE_NAMES.map((page) => {
        const label = page === 'upgrade' && isPro ? t('pro.title') : t(`screen.${page}`);
        const locked = page === 'tolerance' && !isPro;
        return (
          <Row
            key={page}
            testID={`open-${page}`}
            aria-label={locked ? t('pro.locked', { feature: label }) : label}
            onPress={() => {
              onClose();
              routes.navigate(page);
            }}
          >
            <Icon name={page} ink="accent" />
            <Txt className="flex-1">{label}</Txt>
            {locked && <Icon name="locked" ink="muted" size={16} />}
          </Row>
        );
      })}
    </Sheet>
  );
}
