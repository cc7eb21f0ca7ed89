import Toast from 'react-native-toast-message';
import type { Strings } from '../../data/locales/languages';
import { withoutRecord, withRecord } from '../../data/saved/records';
import type { Slot } from '../../data/saved/slot';

export interface NoticeProps {
  readonly notice: keyof Strings['notice'];
  readonly undo?: () => void;
}

export function notify(notice: NoticeProps['notice'], undo?: () => void): void {
  const props: NoticeProps = { notice, undo };
  Toast.show({ type: 'notice', props, visibilityTime: notice === 'saved' ? 2000 : 8000 });
}

export function deleteWithUndo<Item extends { readonly id: string }>(
  slot: Slot<readonly Item[]>,
  item: Item,
): void {
  slot.update(withoutRecord(item));
  notify('deleted', () => slot.update(withRecord(item)));
}
