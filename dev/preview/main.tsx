import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { installAirplaneMode } from './airplaneMode';
import { createPreviewPlatform } from './createPreviewPlatform';
import { showSimulationBar } from './simulationBar';
import { setSimulation } from './simulations';
import { installTouchDrag } from './touchDrag';

installAirplaneMode();
installTouchDrag();
if (navigator.webdriver) {
  window.setSimulation = setSimulation;
} else {
  showSimulationBar();
}

createRoot(document.getElementById('root')!).render(<App platform={createPreviewPlatform()} />);
