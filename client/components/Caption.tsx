import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface Props {
  text: string | null;
}

/** A centred remark on the content around it. */
export function Caption({ text }: Props): ReactNode {
  if (text === null) return null;
  return (
    <AppText variant="rowCaption" color="secondaryText" isCentered>
      {text}
    </AppText>
  );
}
