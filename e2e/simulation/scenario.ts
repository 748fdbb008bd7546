import { addCivilDays, DAY_MS, MINUTE_MS, toInstant } from '../../src/domain/civilDates';
import { AppError } from '../../src/domain/errors';
import type { SimulatedDevice } from './device';
import { User } from './user';
import { USER_ACTION_WEIGHTS, USER_ACTIONS, type UserActionName } from './userActions';
import type { World } from './world';

const STEP_COUNT = 36;
const MAX_ACTION_ATTEMPT_COUNT = 5;
const OFFLINE_PROBABILITY = 0.6;
const EVENT_LOSS_PROBABILITY = 0.2;
const HOUR_MS = 60 * MINUTE_MS;

const INITIAL_ACTIONS: UserActionName[] = [
  'createPatient',
  'createSeries',
  'createAppointment',
  'createAppointment',
  'createAppointment',
];

const STEPS = {
  async runUserAction(world, device) {
    for (let attempt = 0; attempt < MAX_ACTION_ATTEMPT_COUNT; attempt++) {
      if (await tryUserAction(world, device, world.random.pickKey(USER_ACTION_WEIGHTS))) {
        return;
      }
    }
  },
  async requestSync(_world, device) {
    void device.workspace.engine.sync();
  },
  async changeConnectivity(world, device) {
    device.isOffline = world.random.drawBoolean(OFFLINE_PROBABILITY);
    world.log(`  isOffline=${device.isOffline}`);
    device.workspace.handleNetworkChange();
  },
  deliverLateRequests: world => world.network.deliverLateRequests(),
  async setDeviceClock(world, device) {
    const errorsMs = [0, 3 * MINUTE_MS, -3 * MINUTE_MS, 2 * HOUR_MS, -2 * HOUR_MS, DAY_MS, -DAY_MS];
    // The last two set the device a year ahead, and to 1970.
    device.clockErrorMs = world.random.pickItem([365 * DAY_MS, -world.clock.now(), ...errorsMs]);
    world.log(`  clockErrorMs=${device.clockErrorMs}`);
  },
  restartApp: (_world, device) => device.restart(),
  async crashDuringSync(world, device) {
    device.statementCountUntilCrash = world.random.drawInteger(0, 40);
    void device.workspace.engine.sync();
    await world.network.deliverMessages(device);
    await device.restart();
  },
  async signOutAndIn(world, device) {
    device.isOffline = true;
    await world.network.deliverReliably(device, device.services.session.signOut());
    device.isOffline = false;
    await device.signIn();
    void device.workspace.engine.sync();
  },
  // An access token lasts 15 minutes.
  expireTokens: world => world.skipTime(world.random.drawInteger(16, 90) * MINUTE_MS),
  runJobs: world => world.server.runJobs(world.getInstant()),
  async crossMidnight(world) {
    const { clock, practice, random } = world;
    const midnight = toInstant(addCivilDays(world.getToday(), 1), '00:00', practice.timeZone);
    const delayMs = random.pickItem([0, 7 * HOUR_MS]);
    await world.skipTime(Date.parse(midnight) - clock.now() + delayMs);
    // Otherwise the worker is down, and a later step catches up.
    if (random.drawBoolean(0.8)) {
      await world.server.runJobs(world.getInstant());
      world.log('  the jobs ran');
    }
  },
} satisfies Record<string, (world: World, device: SimulatedDevice) => Promise<void>>;

const STEP_WEIGHTS: Record<keyof typeof STEPS, number> = {
  changeConnectivity: 14,
  crashDuringSync: 3,
  crossMidnight: 1,
  deliverLateRequests: 4,
  expireTokens: 1,
  requestSync: 6,
  restartApp: 2,
  runJobs: 1,
  runUserAction: 66,
  setDeviceClock: 3,
  signOutAndIn: 1,
};

/** Runs random steps with faults, then lets every device sync over a reliable network. */
export async function runScenario(world: World): Promise<void> {
  const { devices, network, random } = world;
  await setUpPractice(world);

  network.hasFaults = true;
  const midnightIndex = random.drawInteger(STEP_COUNT / 3, STEP_COUNT - 1);
  for (let index = 0; index < STEP_COUNT; index++) {
    const device = random.pickItem(devices);
    const stepName = index === midnightIndex ? 'crossMidnight' : random.pickKey(STEP_WEIGHTS);
    await world.skipTime(random.drawInteger(1, 10_000));
    world.log(`${device.name} ${stepName}`);
    await STEPS[stepName](world, device);
    await deliverEvents(world, random.pickItem(devices));
    // The messages that remain are in flight during the next steps.
    await network.deliverMessages(device, random.pickItem([0, 1, 2, 3, Infinity, Infinity]));
  }

  world.log('The network is reliable again.');
  network.hasFaults = false;
  devices.forEach(device => (device.isOffline = false));
  await sendPendingItems(world);
  await network.deliverLateRequests();
  await world.server.runJobs(world.getInstant());
  for (const device of devices) {
    void device.workspace.engine.sync();
  }
  await network.deliverMessages();
}

async function setUpPractice(world: World): Promise<void> {
  for (const device of world.devices) {
    await device.signIn();
  }
  const coordinator = world.devices[0]!;
  await world.network.deliverReliably(coordinator, coordinator.workspace.engine.syncAll());
  // Offline, the actions make one batch.
  coordinator.isOffline = true;
  for (const name of INITIAL_ACTIONS) {
    await world.skipTime(1);
    await USER_ACTIONS[name](new User(world, coordinator));
  }
  await world.network.deliverMessages();
  coordinator.isOffline = false;
  await world.recordQueuedChanges(coordinator);
  for (const device of world.devices) {
    await world.network.deliverReliably(device, device.workspace.engine.syncAll());
    device.isOffline = world.random.drawBoolean(OFFLINE_PROBABILITY);
  }
}

/** Hands `device` the events that the server has sent since the last call, and loses some. */
async function deliverEvents(world: World, device: SimulatedDevice): Promise<void> {
  const events = (await world.server.listEvents()).slice(device.pastEventCount);
  device.pastEventCount += events.length;
  for (const event of events) {
    if (!device.isOffline && !world.random.drawBoolean(EVENT_LOSS_PROBABILITY)) {
      world.log(`  ${device.name} gets the event of rev ${event.rev}`);
      void device.workspace.engine.handleServerEvent(event);
    }
  }
}

/** Resolves to false if the device refuses the action. */
async function tryUserAction(
  world: World,
  device: SimulatedDevice,
  name: UserActionName,
): Promise<boolean> {
  try {
    await USER_ACTIONS[name](new User(world, device));
    world.log(`  did ${name}`);
    return true;
  } catch (error) {
    if (error instanceof AppError) {
      return false;
    }
    throw error;
  } finally {
    await world.recordQueuedChanges(device);
  }
}

/** After its sync, the app also has each new address geocoded. */
async function sendPendingItems({ devices, network }: World): Promise<void> {
  await network.deliverMessages();
  for (const { engine } of devices.map(device => device.workspace)) {
    if (engine.state.pendingCount > 0 || !engine.state.isCaughtUp) {
      void engine.sync();
    }
  }
  await network.deliverMessages();
}
