import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { startDevice } from './device';
import { startFontScaling } from './fontScale';
import { createStandInServices } from './standIns/services';

// BottomSheetTextInput calls this on blur, and react-native-web has it only under its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField as never;

await startDevice();
startFontScaling();
createRoot(document.getElementById('root')!).render(<App services={createStandInServices()} />);
