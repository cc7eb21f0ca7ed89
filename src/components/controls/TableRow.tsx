import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

interface TableRowProps {
  readonly label: string;
  readonly first: string;
  readonly second: string;
  readonly firstID?: string;
  readonly secondID?: string;
  readonly heading?: boolean;
  readonly secondStandsOut?: boolean;
}

/** A label and two figures. */
export const TableRow = memo(function TableRow(props: TableRowProps): ReactNode {
  const { label, first, second, firstID, secondID, heading, secondStandsOut } = props;
  const cell = { size: 'small', figures: true, bold: heading, className: 'w-[31%] text-right' } as const;
  return (
    <View accessible className="flex-row items-center border-b border-line py-2">
      <Txt size="small" ink="muted" className="flex-1">
        {label}
      </Txt>
      <Txt {...cell} testID={firstID}>
        {first}
      </Txt>
      <Txt
        {...cell}
        testID={secondID}
        ink={secondStandsOut ? 'caution' : 'text'}
        bold={heading || secondStandsOut}
      >
        {second}
      </Txt>
    </View>
  );
});
