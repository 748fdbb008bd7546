import { isSimulating, setSimulation, type Simulation, SIMULATION_LABELS } from './simulations';

function createCheckbox(simulation: Simulation): HTMLLabelElement {
  const input = document.createElement('input');
  input.type = 'checkbox';
  input.checked = isSimulating(simulation);
  input.addEventListener('change', () => setSimulation(simulation, input.checked));
  const label = document.createElement('label');
  label.append(input, ` ${SIMULATION_LABELS[simulation]}`);
  return label;
}

/** Shows one checkbox for each simulation, under the app. */
export function showSimulationBar(): void {
  const bar = document.createElement('aside');
  bar.id = 'simulation-bar';
  bar.append(...(Object.keys(SIMULATION_LABELS) as Simulation[]).map(createCheckbox));
  document.body.append(bar);
}
