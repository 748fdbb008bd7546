import { type ReactNode, useState } from 'react';
import { Button, ConfirmDialog } from '../common';

interface Props {
  label: string;
  title: string;
  message: string;
  onConfirm(): void;
}

/** A destructive text button that asks first. */
export function RemovalButton({ label, title, message, onConfirm }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="dangerText" label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={label}
          isDestructive
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
