import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Drawing } from '../../../types/drawing';
import { useSize } from '../layout/useSize';
import { Picture } from './Picture';

interface PlateProps {
  readonly testID?: string;
  readonly label: string;
  /** Given the room there is. A drawing of another width is scaled to fit, up to `maxWidth`. */
  readonly draw: (width: number) => Drawing;
  readonly maxWidth?: number;
}

/** A drawing that fills the width of its parent, described for screen readers. */
export function Plate({ testID, label, draw, maxWidth = Infinity }: PlateProps): ReactNode {
  const [room, onLayout] = useSize((window) => ({ width: Math.min(window.width - 32, 640), height: 0 }));
  const width = Math.min(room.width, maxWidth);
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      className="items-center overflow-hidden"
    >
      <Picture drawing={draw(width)} width={width} />
    </View>
  );
}
