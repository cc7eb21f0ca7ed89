import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FREE_DESIGNS } from '../../data/saved/designs';
import { Caution } from '../controls/content/Caution';
import { Icon } from '../controls/content/Icon';
import { Hint, Txt } from '../controls/content/Txt';
import { Button } from '../controls/keys/Button';
import { FormScroll } from '../controls/layout/FormScroll';
import { useAnnouncement } from '../controls/useAnnouncement';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';
import { useAppState } from '../state/appState';
import { useIsPro } from '../state/hooks';

const FEATURES = ['tolerance', 'envelope', 'pdf', 'history', 'noAds'] as const;

export function Upgrade({ historyFull }: { readonly historyFull?: boolean }): ReactNode {
  const { t } = useWords();
  const isPro = useIsPro();
  const { purchase, services, designs } = useAppState();
  const excess = useStore(designs.store, ({ records }) => Math.max(records.length - FREE_DESIGNS, 0) + 1);
  const state = useStore(purchase.store);
  const pending = state === 'pending';
  const status = pending || state === 'awaitingApproval' ? t(`pro.${state}`) : undefined;
  useAnnouncement(isPro ? t('pro.owned') : status);

  // Offline there is no price, and the store's own sheet still shows it before anything is charged.
  const [price, setPrice] = useState<string>();
  useEffect(() => void services.billing.getPrice().then(setPrice, () => undefined), [services]);

  return (
    <Page name="upgrade">
      <FormScroll typed={false} className="gap-4 p-4 pb-32">
        {historyFull && !isPro && (
          <Caution testID="upgrade-prompt" text={t('pro.historyFull', { limit: FREE_DESIGNS, excess })} />
        )}
        <Txt
          testID={isPro ? 'pro-owned' : undefined}
          size="title"
          ink={isPro ? 'accent' : 'text'}
          aria-live="polite"
          bold
        >
          {t(isPro ? 'pro.owned' : 'pro.pitch')}
        </Txt>
        {historyFull && isPro && <Txt>{t('pro.saveAgain')}</Txt>}
        {FEATURES.map((feature) => (
          <View key={feature} className="flex-row gap-3">
            <View className="pt-0.5">
              <Icon name="check" ink="accent" />
            </View>
            <Txt className="flex-1">{t(`pro.${feature}`)}</Txt>
          </View>
        ))}
        {!isPro && (
          <View className="gap-2 pt-2">
            <Button
              testID="purchase"
              look="primary"
              label={price ? t('pro.buyFor', { price }) : t('pro.buy')}
              disabled={pending}
              onPress={() => void purchase.buy()}
            />
            <Button
              testID="restore"
              label={t('pro.restore')}
              disabled={pending}
              onPress={() => void purchase.restore()}
            />
            {status && (
              <Txt testID={`purchase-${state}`} role="status" size="small">
                {status}
              </Txt>
            )}
          </View>
        )}
        {services.billing.isTest && <Hint testID="test-purchase">{t('pro.test')}</Hint>}
      </FormScroll>
    </Page>
  );
}
