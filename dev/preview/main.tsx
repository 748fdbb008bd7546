import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { installAirplaneMode } from './airplaneMode';
import { createPreviewPlatform } from './createPreviewPlatform';
import { installLargeText } from './largeText';
import { showSimulationBar } from './simulationBar';
import { isSimulating, setSimulation, subscribeToSimulation } from './simulations';
import { installTouchDrag } from './touchDrag';

installAirplaneMode();
installTouchDrag();
if (isSimulating('largeText')) {
  installLargeText();
}
subscribeToSimulation('largeText', () => location.reload());
if (navigator.webdriver) {
  window.setSimulation = setSimulation;
} else {
  showSimulationBar();
}

createRoot(document.getElementById('root')!).render(<App platform={createPreviewPlatform()} />);
