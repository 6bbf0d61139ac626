import { useState, type ReactNode } from 'react';

import { Button, FieldRow, Sheet, Text } from '@/components/ui';

import { requiredContext } from './requiredContext';

interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): void;
}

const [Confirm, useConfirm] = requiredContext<(question: Question) => void>('A confirmation');
export { useConfirm };

export function ConfirmationHost({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question | null>(null);
  const close = (): void => setQuestion(null);
  const confirm = (): void => {
    close();
    question?.onConfirm();
  };

  return (
    <Confirm value={setQuestion}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={close}>
          <Text tone="muted">{question.text}</Text>
          <FieldRow least={130}>
            <Button label="Cancel" onPress={close} />
            <Button label={question.confirmLabel} variant="danger" onPress={confirm} />
          </FieldRow>
        </Sheet>
      )}
    </Confirm>
  );
}
