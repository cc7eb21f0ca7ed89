import { createStore, type StoreApi } from 'zustand';
import type { Strings } from '../../data/locales/languages';
import type { Words } from '../../data/locales/words';

type Values = Readonly<Record<string, string | number>>;

export interface Notice {
  readonly name: keyof Strings['notice'];
  /** A function if the values are translated text, so that they follow a change of language. */
  readonly values?: Values | ((words: Words) => Values);
  readonly retry?: () => void;
  readonly brief?: boolean;
}

interface Undoable extends Notice {
  readonly undo: () => void;
}

interface Shown {
  readonly notice?: Notice;
  /** The latest comes last. */
  readonly undoable: readonly Undoable[];
}

export interface Notices {
  readonly store: StoreApi<Shown>;
  readonly show: (name: Notice['name'], values?: Notice['values'], retry?: () => void) => void;
  /** Says briefly what was done. */
  readonly confirm: (name: Notice['name'], subject: string) => void;
  /** Takes away a notice of trouble that is over. */
  readonly withdraw: (name: Notice['name']) => void;
  /** Says what was replaced or deleted. Each can be undone in turn until the toast goes. */
  readonly offerUndo: (name: Notice['name'], subject: string, undo: () => void) => void;
}

export function createNotices(): Notices {
  const store = createStore<Shown>(() => ({ undoable: [] }));
  return {
    store,
    show: (name, values, retry) =>
      store.setState(({ undoable }) => ({
        notice: { name, values, retry },
        // An earlier success would read as the outcome of what has just failed.
        undoable: name === 'writeFailed' ? undoable.filter((each) => each.name !== 'updated') : undoable,
      })),
    confirm: (name, subject) => store.setState({ notice: { name, values: { name: subject }, brief: true } }),
    withdraw: (name) =>
      store.setState((shown) => (shown.notice?.name === name ? { notice: undefined } : shown)),
    offerUndo: (name, subject, undo) =>
      store.setState(({ undoable }) => ({
        undoable: [...undoable, { name, values: { name: subject }, undo }],
      })),
  };
}
