import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';
import { changeVisitTime, reassignVisit } from '../../src/services/actions/visitScheduleActions';
import { createDeployment, type Deployment } from './deployment';
import type { Device } from './device';
import { Team } from './team';
import { waitUntil } from './waitUntil';

let deployment: Deployment;

before(async () => {
  deployment = await createDeployment();
  await deployment.start();
});
after(() => deployment.destroy());

/** Returns a synced team whose nurse has one planned visit. */
async function createTeam(context: TestContext) {
  const team = await Team.create(context);
  const coordinator = await team.addDevice(team.practice.coordinator);
  const nurse = await team.addDevice(team.practice.practitioners[0]);
  const visit = await coordinator.planVisit(await coordinator.createPatient(), nurse.member);
  await team.waitUntilSynced();
  return { team, coordinator, nurse, visit };
}

async function restoreBackup(team: Team): Promise<void> {
  team.devices.forEach(device => (device.isOffline = true));
  await deployment.restoreBackup();
}

/** Each device in turn learns that its session has ended, signs in again and syncs once. */
async function reconnectDevices(...devices: Device[]): Promise<void> {
  for (const device of devices) {
    device.isOffline = false;
    await device.workspace.engine.sync();
    await waitUntil('the device is signed out', () => device.session.state.status === 'signedOut');
    await device.signIn();
  }
}

for (const firstName of ['coordinator', 'nurse'] as const) {
  test(`devices put back all care when the ${firstName} reconnects first`, async context => {
    const { team, coordinator, nurse, visit } = await createTeam(context);
    await nurse.scanDocument(visit);
    await team.waitUntilSynced();
    await deployment.createBackup();
    // Each device gives care to a patient, and on a visit, that the other one created.
    const coordinatorPatient = await coordinator.createPatient();
    const nursePatient = await nurse.createPatient();
    await team.waitUntilSynced();
    const newVisits = [
      await coordinator.planVisit(coordinatorPatient, nurse.member),
      await coordinator.planVisit(nursePatient, nurse.member),
    ];
    await coordinator.giveCare(await coordinator.planVisit(nursePatient));
    await team.waitUntilSynced();
    for (const nurseVisit of [visit, ...newVisits]) {
      await nurse.giveCare(nurseVisit);
      await nurse.scanDocument(nurseVisit);
    }
    await team.waitUntilSynced();

    await restoreBackup(team);
    await reconnectDevices(
      ...(firstName === 'nurse' ? [nurse, coordinator] : [coordinator, nurse]),
    );

    await team.assertNothingLost();
    assert.deepEqual(await nurse.listChanges('review', 'conflict'), []);
  });
}

test('a device first signed in after the backup puts back its care', async context => {
  const { team, coordinator, nurse, visit } = await createTeam(context);
  await deployment.createBackup();
  const newDevice = await team.addDevice(nurse.member);
  await newDevice.giveCare(visit);
  await newDevice.scanDocument(visit);
  await team.waitUntilSynced();

  await restoreBackup(team);
  await reconnectDevices(newDevice, nurse, coordinator);

  await team.assertNothingLost();
});

test('lost moves are listed for review, and the care given after them is kept', async context => {
  const { team, coordinator, nurse, visit } = await createTeam(context);
  await deployment.createBackup();
  const { practitionerId } = coordinator.member;
  await nurse.workspace.runAction(changeVisitTime, { visitId: visit.id, time: '11:30' });
  await nurse.workspace.runAction(reassignVisit, { visitId: visit.id, practitionerId });
  await team.waitUntilSynced();
  await coordinator.giveCare(visit);
  await team.waitUntilSynced();

  await restoreBackup(team);
  await reconnectDevices(nurse, coordinator);

  await team.assertNothingLost();
  const [timeChange, reassignment, ...otherChanges] = await nurse.listChanges('review');
  assert.equal(timeChange?.changedFields.time, '11:30');
  assert.equal(reassignment?.changedFields.practitionerId, practitionerId);
  assert.deepEqual(otherChanges, []);
});

test('pages are put back when their upload is all that the server lost', async context => {
  const { team, coordinator, nurse, visit } = await createTeam(context);
  nurse.canUpload = false;
  await nurse.scanDocument(visit);
  await nurse.workspace.engine.syncAll();
  await deployment.createBackup();
  nurse.canUpload = true;
  // No pull follows the upload, so the device's checkpoint stays one that the backup has.
  await nurse.waitUntilSynced();

  await restoreBackup(team);
  await reconnectDevices(nurse, coordinator);

  await team.assertNothingLost();
  assert.ok(!nurse.failureStatuses.includes(410));
});
