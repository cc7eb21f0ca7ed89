import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../content/Icon';
import { Txt } from '../content/Txt';

interface LinkProps {
  readonly testID: string;
  readonly label: string;
  readonly onPress: () => void;
}

/** A quiet way to somewhere else. */
export function Link({ label, ...props }: LinkProps): ReactNode {
  return (
    <Pressable {...props} role="button" className="min-h-11 flex-row items-center gap-1 active:opacity-60">
      <Txt size="small" ink="accent" bold className="shrink">
        {label}
      </Txt>
      <Icon name="next" ink="accent" size={16} />
    </Pressable>
  );
}
