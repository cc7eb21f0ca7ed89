import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from '../content/Txt';

/** The props of a figure in a table. */
export const CELL = {
  size: 'small',
  figures: true,
  numberOfLines: 1,
  className: 'min-w-[28%] pl-2 text-right',
} as const;

/** A label and two cells. */
export function TableRow({ label, children }: PropsWithChildren<{ readonly label: string }>): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end border-b border-line py-2">
      <Txt size="small" ink="muted" className="min-w-[28%] flex-1">
        {label}
      </Txt>
      {children}
    </View>
  );
}

export function TableHead({ titles }: { readonly titles: readonly [string, string] }): ReactNode {
  return (
    <TableRow label="">
      {titles.map((title) => (
        <Txt key={title} {...CELL} bold>
          {title}
        </Txt>
      ))}
    </TableRow>
  );
}
