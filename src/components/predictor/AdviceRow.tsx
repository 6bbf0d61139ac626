import { useState, type ReactNode } from 'react';

import { Sheet, StatusRow, type Status } from '@/components/ui';

interface Props extends Status {
  sheetTitle: string;
  children(close: () => void): ReactNode;
}

/** One line of advice, with the whole of it a tap away. */
export function AdviceRow({ sheetTitle, children, ...status }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <StatusRow {...status} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={sheetTitle} onClose={close} isWide>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
