import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from '../components/Confirm';
import { SheetHost, SheetProvider } from '../components/Sheet';
import { ToastProvider } from '../components/Toast';

/** What draws above the screens: toasts, then confirmations and other sheets. */
export function OverlayProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <SheetProvider>
        <ConfirmProvider>
          <SheetHost>{children}</SheetHost>
        </ConfirmProvider>
      </SheetProvider>
    </ToastProvider>
  );
}
