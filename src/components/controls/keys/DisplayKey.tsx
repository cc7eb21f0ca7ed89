import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../content/Icon';
import { Txt } from '../content/Txt';

interface DisplayKeyProps {
  readonly testID: string;
  readonly icon: IconName;
  /** Stands in the icon's place, and reads on into the label. */
  readonly figure?: string;
  readonly label: string;
  readonly 'aria-label'?: string;
  /** Set for a key that shows and hides something. */
  readonly open?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

/** A key along the foot of a display, with its name under its icon. */
export function DisplayKey({ icon, figure, label, open, ...props }: DisplayKeyProps): ReactNode {
  return (
    <Pressable
      {...props}
      role="button"
      aria-expanded={open}
      className={`h-11 flex-1 items-center justify-center active:bg-tint ${open ? 'bg-tint' : ''} ${props.disabled ? 'opacity-40' : ''}`}
    >
      {figure ? (
        <Txt size="custom" ink="accent" bold allowFontScaling={false} className="text-[14px] leading-[18px]">
          {`${figure} `}
        </Txt>
      ) : (
        <Icon name={icon} ink="accent" size={18} />
      )}
      <Txt
        size="custom"
        ink="accent"
        numberOfLines={1}
        allowFontScaling={false}
        className="text-[11px] leading-4 tracking-[-0.2px]"
      >
        {label}
      </Txt>
    </Pressable>
  );
}
