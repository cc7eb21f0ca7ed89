import { type ReactNode, useEffect, useState } from 'react';
import { Txt } from '../controls/content/Txt';
import { Row } from '../controls/layout/Row';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useRoutes } from '../state/routes';

/** An ad that comes later than this stays collapsed, and does not push the results about. */
const PATIENCE_MS = 2000;

export function AdBanner(): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const { ads } = useAppState().services;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(() => (wanted = false), PATIENCE_MS);
    ads.load().then(
      (result) => wanted && setReady(result === 'ready'),
      () => undefined,
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [ads]);

  if (!ready) return null;
  return (
    <Row
      testID="ad-slot"
      onPress={() => routes.navigate('upgrade')}
      className="h-14 rounded border border-line bg-panel"
    >
      <Txt size="caption" ink="muted" bold maxFontSizeMultiplier={1.2}>
        {t('pro.adLabel')}
      </Txt>
      <Txt size="small" maxFontSizeMultiplier={1} numberOfLines={2} className="flex-1">
        {t('pro.ad')}
      </Txt>
    </Row>
  );
}
