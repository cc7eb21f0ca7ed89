import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { App } from '../../src/components/App';
import { createLocalBilling } from '../../src/data/device/localBilling';
import { sharer } from '../../src/data/device/sharer';
import { memoryStorage } from '../support/memoryStorage';

const { files } = jest.requireMock('expo-file-system');

const all = (id) => screen.queryAllByTestId(id, { includeHiddenElements: true });

function textOf(node) {
  if (typeof node === 'string') return node;
  return (node.props.content ?? '') + node.children.map(textOf).join('');
}

const one = (id, index = 0) => {
  const found = all(id)[index];
  if (!found) throw new Error(`Nothing has the test ID ${id}`);
  return found;
};

export const fire = (id, event, ...data) => act(async () => fireEvent(one(id), event, ...data));

/** The app under a jest-expo preset, behind the same driver as the browser's. */
export async function launch({ stored, language = 'en', billing, services } = {}) {
  const storage = services?.storage ?? memoryStorage(stored);
  useLocales.mockReturnValue([{ languageCode: language, decimalSeparator: language === 'es' ? ',' : '.' }]);
  const until = (check) => waitFor(check, { timeout: 20_000 });
  const ads = { load: async () => 'ready' };
  const start = async () => {
    const own = {
      storage,
      ads,
      sharer,
      billing: createLocalBilling({ ...billing, delayMs: 20 }),
      now: Date.now,
      random: Math.random,
    };
    render(<App services={{ ...own, ...services }} />);
    await until(() => one('input-vcc'));
    await act(async () => undefined);
  };
  await start();

  async function tap(...ids) {
    for (const id of ids) await fire(id, 'press');
  }

  async function share(id) {
    shareAsync.mockClear();
    await tap(id);
    await until(() => expect(shareAsync).toHaveBeenCalled());
    await act(async () => undefined);
    const [uri] = shareAsync.mock.lastCall;
    return { name: uri.split('/').pop(), contents: files.get(uri) };
  }

  return {
    tap,
    until,
    share,
    report: async () => (await share('share-pdf')).contents,
    async type(id, text) {
      await fire(id, 'focus');
      await fire(id, 'changeText', text);
    },
    leave: (id) => fire(id, 'blur'),
    has: async (id) => all(id).length > 0,
    text: async (id) => textOf(one(id)),
    texts: async (id) => all(id).map(textOf),
    value: async (id) => one(id).props.value,
    label: async (id) => one(id).props['aria-label'] ?? one(id).props.accessibilityLabel,
    path: async (id) => one(id).props.d,
    stored: async (key) => storage.json(key),
    async goOffline() {
      jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
      ads.load = async () => 'unavailable';
    },
    async restart() {
      screen.unmount();
      await start();
    },
  };
}
