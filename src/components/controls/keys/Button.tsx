import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Ink } from '../../../types/drawing';
import { Icon, type IconName } from '../content/Icon';
import { Txt } from '../content/Txt';

const LOOKS = {
  primary: { box: 'border-accent bg-accent', ink: 'onAccent' },
  plain: { box: 'border-edge bg-panel', ink: 'accent' },
  danger: { box: 'border-edge bg-panel', ink: 'danger' },
} as const;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly testID?: string;
  readonly icon?: IconName;
  readonly look?: keyof typeof LOOKS;
  readonly disabled?: boolean;
  readonly className?: string;
  readonly 'aria-label'?: string;
}

export function Button({ label, icon, look = 'plain', className = '', ...props }: ButtonProps): ReactNode {
  const { box, ink } = LOOKS[look];
  return (
    <Pressable
      {...props}
      role="button"
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded border px-4 py-2 active:opacity-60 ${box} ${props.disabled ? 'opacity-50' : ''} ${className}`}
    >
      {icon && <Icon name={icon} ink={ink} size={18} />}
      <Txt bold ink={ink} className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'testID' | 'disabled'> {
  readonly icon: IconName;
  readonly framed?: boolean;
  readonly ink?: Ink;
}

export const IconButton = memo(function IconButton({
  label,
  icon,
  framed,
  ink = framed ? 'accent' : 'text',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      className={`min-h-11 w-11 items-center justify-center rounded active:bg-tint ${framed ? 'border border-line bg-panel' : ''} ${props.disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} ink={ink} />
    </Pressable>
  );
});
