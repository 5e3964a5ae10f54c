import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.reject(new Error('useConfirm requires a ConfirmProvider')));

/** Returns a function that asks a question in a sheet and resolves to the answer. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [requests, setRequests] = useState<(ConfirmOptions & { resolve(isConfirmed: boolean): void })[]>([]);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setRequests(queue => [...queue, { ...options, resolve }])),
    [],
  );
  const [request] = requests;

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequests(queue => queue.filter(queuedRequest => queuedRequest !== request));
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet
          isOpen
          title={request.title}
          onClose={() => answerRequest(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => answerRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={() => answerRequest(false)}
              />
            </>
          }
        >
          <Text color="textMuted">{request.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
