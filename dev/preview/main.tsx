import { createRoot } from 'react-dom/client';
import { DevShell } from './panel/DevShell';

const MAX_PHONE_WIDTH = 700;

// A wide window shows the dev panel beside a frame, which loads this page again at phone width.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  createRoot(document.getElementById('root')!).render(<DevShell />);
} else {
  await import('./startApp');
}
