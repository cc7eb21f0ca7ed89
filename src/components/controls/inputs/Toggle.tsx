import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Txt } from '../content/Txt';
import { useWords } from '../words';

interface ToggleProps {
  readonly testID: string;
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly locked?: boolean;
}

/** The whole row is the switch, so that it is easy to hit. */
export function Toggle({ testID, label, value, onChange, locked }: ToggleProps): ReactNode {
  const { t } = useWords();
  return (
    <Pressable
      testID={testID}
      role="switch"
      aria-checked={value}
      aria-label={locked ? t('pro.locked', { feature: label }) : label}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Txt className="flex-1">{label}</Txt>
      {locked && <Icon name="locked" ink="muted" size={16} />}
      <View
        className={`h-7 w-12 justify-center rounded-full border px-0.5 ${value ? 'items-end border-accent bg-accent' : 'items-start border-edge bg-panel'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-onAccent' : 'bg-edge'}`} />
      </View>
    </Pressable>
  );
}
