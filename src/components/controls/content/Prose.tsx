import type { ReactNode } from 'react';
import { withMarks } from '../../../data/values/format';
import { useWords } from '../words';
import { Txt, type TxtProps } from './Txt';

/** Paragraphs of text. Their numbers take the region's decimal mark. */
export function Prose({ text, ...look }: TxtProps & { readonly text: string }): ReactNode {
  return withMarks(text, useWords().style.mark)
    .split('\n\n')
    .map((paragraph) => (
      <Txt key={paragraph} {...look}>
        {paragraph}
      </Txt>
    ));
}
