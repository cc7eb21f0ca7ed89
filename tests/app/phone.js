import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { useLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { AppState, Keyboard, TextInput } from 'react-native';
import { App } from '../../src/components/App';
import { createLocalBilling } from '../../src/data/device/localBilling';
import { pickFile } from '../../src/data/device/pickFile';
import { sharer } from '../../src/data/device/sharer';
import { memoryStorage } from '../support/memoryStorage';

const { files } = jest.requireMock('expo-file-system');

const all = (id) => screen.queryAllByTestId(id, { includeHiddenElements: true });

function textOf(node) {
  if (typeof node === 'string') return node.replaceAll('\u00a0', ' ');
  return (node.props.content ?? '') + node.children.map(textOf).join('');
}

const one = (id, index = 0) => {
  const found = all(id)[index];
  if (!found) throw new Error(`Nothing has the test ID ${id}`);
  return found;
};

/** The field with the focus, what the user left in it, and whether all of that is selected. */
let focused;

const isShown = (field) => field && all(field.id)[0] === field.node;

/** A phone tells a field a moment later that it has lost the focus. */
function blur() {
  const field = focused;
  focused = undefined;
  return Promise.resolve().then(() => isShown(field) && field.node.props.onBlur());
}

/** A sheet on Android takes the focus, and the field is never told. */
export const loseFocusUntold = () => void (focused = undefined);

async function focus(id) {
  if (isShown(focused) && focused.id === id) return;
  await blur();
  const node = one(id);
  focused = { id, node, text: node.props.value, selected: node.props.selectTextOnFocus };
  node.props.onFocus({});
}

/** As on a phone, only another field, `blur()` or `Keyboard.dismiss()` takes the focus. A tap on a key does not. */
function modelFocus() {
  focused = undefined;
  Keyboard.dismiss = blur;
  TextInput.prototype.focus = jest.fn(function () {
    focus(this.props.testID);
  });
  TextInput.prototype.blur = jest.fn(function () {
    if (focused?.id === this.props.testID) blur();
  });
}

/** Any test fails if the app rewrites a field that keeps its focus. */
async function asUser(action) {
  await act(async () => action());
  await act(async () => jest.advanceTimersByTime(0));
  if (isShown(focused)) expect([focused.id, focused.node.props.value]).toEqual([focused.id, focused.text]);
}

export const fire = (id, event, ...data) => asUser(() => fireEvent(one(id), event, ...data));

function setText(text) {
  Object.assign(focused, { text, selected: false });
  return fire(focused.id, 'changeText', text);
}

export const changeAppState = (state) => act(async () => AppState.addEventListener.mock.lastCall[1](state));

/** The app under a jest-expo preset, behind the same driver as the browser's. */
export async function launch({
  stored,
  locale = { languageCode: 'en', decimalSeparator: '.' },
  billing,
  services,
} = {}) {
  const storage = services?.storage ?? memoryStorage(stored);
  modelFocus();
  useLocales.mockReturnValue([locale]);
  const fetch = jest.spyOn(globalThis, 'fetch').mockClear().mockRejectedValue(new Error('Offline'));
  const until = (check) => waitFor(check, { timeout: 20_000 });
  const ads = { load: async () => 'ready' };
  const start = async () => {
    const own = {
      storage,
      ads,
      sharer,
      pickFile,
      billing: createLocalBilling({ ...billing, delayMs: 200 }),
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
      await asUser(() => focus(id));
      await setText(text);
    },
    async press(keys) {
      for (const key of keys)
        if (isShown(focused)) await setText(focused.selected ? key : focused.text + key);
    },
    nudge: (id) => fire(id, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    async pick(id, contents) {
      files.set('file:///cache/picked', contents);
      getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/picked' }] });
      await tap(id);
    },
    submit: (id) => fire(id, 'submitEditing'),
    focus: (id) => asUser(() => focus(id)),
    leave: (id) => asUser(() => focused?.id === id && blur()),
    focused: async () => (isShown(focused) ? focused.id : undefined),
    has: async (id) => all(id).length > 0,
    text: async (id) => textOf(one(id)),
    texts: async (id) => all(id).map(textOf),
    value: async (id) => one(id).props.value,
    label: async (id) => one(id).props['aria-label'] ?? one(id).props.accessibilityLabel,
    path: async (id) => one(id).props.d,
    stored: async (key) => storage.json(key),
    async goOffline() {
      ads.load = async () => 'unavailable';
    },
    requests: async () => fetch.mock.calls,
    async restart() {
      await changeAppState('background');
      screen.unmount();
      await start();
    },
  };
}
