import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../keys/Button';
import { Txt } from './Txt';

interface EmptyStateProps {
  /** The button's test ID is `<id>-action`. */
  readonly id: string;
  readonly message: string;
  readonly action: string;
  readonly onPress: () => void;
}

/** Says why there is nothing to show, and offers the next step. */
export function EmptyState({ id, message, action, onPress }: EmptyStateProps): ReactNode {
  return (
    <View testID={id} className="items-center gap-4 px-6 py-8">
      <Txt ink="muted" className="max-w-md text-center">
        {message}
      </Txt>
      <Button testID={`${id}-action`} look="primary" label={action} onPress={onPress} />
    </View>
  );
}
