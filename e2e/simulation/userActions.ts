import { addCivilDays } from '../../src/domain/civilDates';
import type { CareItem } from '../../src/domain/entities';
import { AppError } from '../../src/domain/errors';
import { createAppointment } from '../../src/services/actions/appointmentActions';
import { reapplyLosingEdit } from '../../src/services/actions/conflictActions';
import { handOverVisits, undoHandOver } from '../../src/services/actions/handOverActions';
import { addMeasurement } from '../../src/services/actions/measurementActions';
import { addNote, deleteNote } from '../../src/services/actions/noteActions';
import { createPatient, updatePatient } from '../../src/services/actions/patientActions';
import * as seriesActions from '../../src/services/actions/seriesActions';
import { pauseCare, resumeCare } from '../../src/services/actions/suspensionActions';
import { dismissConflict, resendChange } from '../../src/services/actions/syncReviewActions';
import { moveVisits, reorderVisit } from '../../src/services/actions/visitScheduleActions';
import * as statusActions from '../../src/services/actions/visitStatusActions';
import { deleteMedia, saveDocument, savePhoto } from '../../src/services/media/mediaCommands';
import type { ImageFile } from '../../src/services/platform/imageProcessor';
import type { User } from './user';

const CARE = { durationMin: 15, carePlanItemIds: [], freeTextCareItems: ['Dressing'] };

/** The unique label identifies the completion, wherever the server stores it. */
function createPerformedCare(user: User): CareItem[] {
  const label = user.createUniqueText('Care');
  return [{ label, actCode: '', instructions: '', isPerformed: true }];
}

/** Returns a valid JPEG that the bytes after its end marker make unique. */
function createPage(user: User): Blob {
  return new Blob([user.world.server.sampleJpeg, user.createUniqueText('Page')]);
}

function toImageFile({ device }: User, page: Blob): ImageFile {
  const uri = device.fileSystem.addTemporaryImage(page);
  return { uri, width: 8, height: 8, byteCount: page.size };
}

/** Each rejects with an AppError if the device has no eligible record or refuses the action. */
export const USER_ACTIONS = {
  async createPatient(user) {
    await user.runAction(createPatient, {
      firstName: 'Odette',
      lastName: user.createUniqueText('Marchand'),
      birthDate: '1942-03-09',
      phone: '',
      address: '14 rue des Lilas, 44000 Nantes',
      accessInfo: '',
    });
  },
  async editPatient(user) {
    const patient = await user.pickRecord('patient');
    const field = user.world.random.pickItem(['accessInfo', 'alerts']);
    const input = { ...patient, phone: '', contacts: [], [field]: user.createUniqueText(field) };
    await user.runAction(updatePatient, { patient, input });
  },
  async createAppointment(user) {
    await user.runAction(createAppointment, {
      ...CARE,
      patientId: (await user.pickRecord('patient')).id,
      practitionerId: user.pickAssigneeId(),
      date: user.world.random.drawBoolean(0.7) ? user.world.getToday() : user.pickDate(),
      time: user.createUniqueTime(),
      note: '',
    });
  },
  async startVisit(user) {
    const { id } = await user.pickOwnVisit('planned');
    await user.runAction(statusActions.startVisit, { visitId: id });
  },
  async undoStart(user) {
    const { id } = await user.pickOwnVisit('inProgress');
    await user.runAction(statusActions.undoVisitStart, { visitId: id });
  },
  async completeVisit(user) {
    const visit = await user.pickOwnVisit('planned', 'inProgress');
    if (visit.status === 'planned') {
      await user.runAction(statusActions.startVisit, { visitId: visit.id });
    }
    const notes = await user.device.listRecords('note');
    await user.runAction(statusActions.completeVisit, {
      visitId: visit.id,
      performedCare: createPerformedCare(user),
      displayedNoteIds: notes
        .filter(note => note.patientId === visit.patientId)
        .map(note => note.id),
    });
  },
  async recordLateEntry(user) {
    await user.runAction(statusActions.recordLateEntry, {
      visitId: (await user.pickOwnVisit('planned', 'inProgress', 'missed')).id,
      performedCare: createPerformedCare(user),
      time: user.createUniqueTime(),
    });
  },
  async reopenVisit(user) {
    const { id, performedCare } = await user.pickOwnVisit('done');
    await user.runAction(statusActions.reopenVisit, { visitId: id });
    const [reopen] = await user.world.recordQueuedChanges(user.device);
    user.world.undoneLabels.set(reopen!.id, performedCare![0]!.label);
  },
  async cancelVisit(user) {
    const { id } = await user.pickPlannableVisit('planned', 'inProgress');
    const reason = user.createUniqueText('Absent');
    await user.runAction(statusActions.cancelVisit, { visitId: id, reason });
  },
  async rescheduleVisit(user) {
    const { id } = await user.pickPlannableVisit('planned', 'inProgress', 'missed');
    const move = { visitIds: [id], date: user.pickDate(), time: user.createUniqueTime() };
    await user.runAction(moveVisits, move);
  },
  async reassignVisit(user) {
    const { id } = await user.pickPlannableVisit('planned', 'inProgress', 'missed');
    await user.runAction(moveVisits, { visitIds: [id], practitionerId: user.pickPractitionerId() });
  },
  async reorderVisit(user) {
    const { id } = await user.pickOwnVisit('planned');
    await user.runAction(reorderVisit, { visitId: id, previousVisitId: null });
  },
  async handOverRound(user) {
    const { date, practitionerId } = await user.pickPlannableVisit('planned');
    const visits = await user.device.listRecords('visit');
    const handOver = await user.runAction(handOverVisits, {
      sourceId: practitionerId,
      recipientId: user.pickPractitionerId(),
      visitIds: visits.filter(visit => visit.date === date).map(visit => visit.id),
    });
    if (user.world.random.drawBoolean(0.3)) {
      await user.runAction(undoHandOver, handOver);
    }
  },
  async createSeries(user) {
    const startDate = user.world.getToday();
    await user.runAction(seriesActions.createSeries, {
      ...CARE,
      patientId: (await user.pickRecord('patient')).id,
      practitionerId: user.pickAssigneeId(),
      startDate,
      endDate: addCivilDays(startDate, 3),
      times: [user.createUniqueTime()],
      intervalDays: 1,
      weekdays: null,
    });
  },
  async moveFollowingVisits(user) {
    const { id } = await user.pickVisit(['planned'], visit => visit.seriesId !== null);
    const move = user.world.random.drawBoolean(0.5)
      ? { time: user.createUniqueTime() }
      : { practitionerId: user.pickAssigneeId() };
    await user.runAction(seriesActions.moveFollowingVisits, { visitId: id, ...move });
  },
  async setSeriesEndDate(user) {
    const { id, startDate } = await user.pickRecord('visitSeries');
    const endDate = addCivilDays(startDate, user.world.random.drawInteger(0, 4));
    await user.runAction(seriesActions.setSeriesEndDate, { seriesId: id, endDate });
  },
  async pauseCare(user) {
    const { id } = await user.pickRecord('patient');
    const startDate = user.pickDate();
    await user.runAction(pauseCare, { patientId: id, startDate, endDate: startDate });
  },
  async resumeCare(user) {
    const { id } = await user.pickRecord('patient', patient => patient.pauseStartDate !== null);
    await user.runAction(resumeCare, { patientId: id });
  },
  async addNote(user) {
    const { id, patientId } = await user.pickOwnVisit('planned', 'inProgress', 'done');
    const text = user.createUniqueText('Note');
    const forNextVisit = user.world.random.drawBoolean(0.5);
    await user.runAction(addNote, { patientId, visitId: id, text, forNextVisit });
  },
  async deleteNote(user) {
    const { id } = await user.pickRecord('note', note => note.authorId === user.practitionerId);
    await user.runAction(deleteNote, { noteId: id });
  },
  async addMeasurement(user) {
    const { id } = await user.pickOwnVisit('planned', 'inProgress', 'done');
    const values = { value: user.world.random.drawInteger(50, 120), secondaryValue: null };
    await user.runAction(addMeasurement, { visitId: id, type: 'weight', ...values });
  },
  async capturePhoto(user) {
    const page = createPage(user);
    const id = await savePhoto(user.device.workspace, {
      patientId: (await user.pickRecord('patient')).id,
      visitId: null,
      bodySite: 'Left leg',
      comment: '',
      image: toImageFile(user, page),
    });
    user.world.capturedPages.set(id, [page]);
  },
  async captureDocument(user) {
    const visit = await user.pickOwnVisit('planned', 'inProgress', 'done');
    const pages = [createPage(user), createPage(user)];
    const id = await saveDocument(user.device.workspace, {
      patientId: visit.patientId,
      visitId: visit.id,
      type: 'prescription',
      pages: pages.map(page => toImageFile(user, page)),
    });
    user.world.capturedPages.set(id, pages);
  },
  async deleteMedia(user) {
    const entity = user.world.random.pickItem(['document', 'medicalPhoto']);
    const { id } = await user.pickRecord(entity, record => record.authorId === user.practitionerId);
    await deleteMedia(user.device.workspace, id);
  },
  async resolveConflict(user) {
    const { id } = await user.pickRecord('conflict', conflict => !conflict.dismissedAt);
    const action = user.world.random.pickItem([reapplyLosingEdit, dismissConflict]);
    await user.runAction(action, { conflictId: id });
  },
  async resendChange(user) {
    const change = user.world.random.findItem(await user.device.listChanges('rejected'));
    if (!change) {
      throw new AppError('not_found', 'No change is rejected.');
    }
    await user.runAction(resendChange, { changeId: change.id });
  },
} satisfies Record<string, (user: User) => Promise<void>>;

export type UserActionName = keyof typeof USER_ACTIONS;

export const USER_ACTION_WEIGHTS: Record<UserActionName, number> = {
  addMeasurement: 1,
  addNote: 3,
  cancelVisit: 4,
  captureDocument: 1,
  capturePhoto: 2,
  completeVisit: 10,
  createAppointment: 4,
  createPatient: 1,
  createSeries: 1,
  deleteMedia: 2,
  deleteNote: 2,
  editPatient: 3,
  handOverRound: 3,
  moveFollowingVisits: 3,
  pauseCare: 2,
  reassignVisit: 6,
  recordLateEntry: 4,
  reopenVisit: 8,
  reorderVisit: 2,
  rescheduleVisit: 7,
  resendChange: 2,
  resolveConflict: 4,
  resumeCare: 3,
  setSeriesEndDate: 2,
  startVisit: 4,
  undoStart: 4,
};
