/** Device conditions that the preview can simulate, with their labels in the simulation bar. */
export const SIMULATION_LABELS = {
  airplaneMode: 'Airplane mode',
  cameraDenied: 'Camera denied',
  databaseError: 'Database error',
  databaseSlow: 'Slow database',
  largeText: '200% text',
  locationDenied: 'Location denied',
  noMap: 'No map',
  noScanner: 'No scanner',
  screenLock: 'Screen lock',
  storageFull: 'Storage full',
};

export type Simulation = keyof typeof SIMULATION_LABELS;

const changeEvents = new EventTarget();

export function isSimulating(simulation: Simulation): boolean {
  return localStorage.getItem(`simulation:${simulation}`) === 'true';
}

/** Switches a simulation on or off. The choice survives a reload, as a phone's settings do. */
export function setSimulation(simulation: Simulation, isEnabled: boolean): void {
  localStorage.setItem(`simulation:${simulation}`, String(isEnabled));
  changeEvents.dispatchEvent(new Event(simulation));
}

export function subscribeToSimulation(simulation: Simulation, listener: () => void): () => void {
  changeEvents.addEventListener(simulation, listener);
  return () => changeEvents.removeEventListener(simulation, listener);
}

declare global {
  interface Window {
    /** Lets Playwright switch simulations. */
    setSimulation: typeof setSimulation;
  }
}
