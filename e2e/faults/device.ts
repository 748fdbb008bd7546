import { type AxiosAdapter, getAdapter, isAxiosError } from 'axios';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createBlobFileSystem } from '../../dev/platform/blobFileSystem';
import { createHeadlessPlatform } from '../../dev/platform/createHeadlessPlatform';
import { createMemoryCapture } from '../../dev/platform/memoryCapture';
import { openEventStream } from '../../dev/platform/nodeEventStream';
import type { Change, ChangeState } from '../../src/domain/changes';
import type { Patient, Visit } from '../../src/domain/entities';
import { createAppointment } from '../../src/services/actions/appointmentActions';
import { addNote } from '../../src/services/actions/noteActions';
import { createPatient } from '../../src/services/actions/patientActions';
import { completeVisit, startVisit } from '../../src/services/actions/visitStatusActions';
import { listChanges } from '../../src/services/database/repositories/changes';
import { getRecord } from '../../src/services/database/repositories/records';
import { saveDocument, savePhoto } from '../../src/services/media/mediaCommands';
import type { ImageFile } from '../../src/services/platform/imageProcessor';
import { getServices } from '../../src/services/services';
import type { Session } from '../../src/services/session/session';
import type { Workspace } from '../../src/services/session/workspace';
import { getSyncBannerType } from '../../src/services/sync/syncState';
import type { Member } from '../support/practice';
import type { Ledger } from './ledger';
import { waitUntil } from './waitUntil';

/** Every text that the devices record holds this word, so that a log can be searched for it. */
export const PATIENT_DATA_MARKER = 'Zyxwvu';

const IMAGE_SIZE = { width: 600, height: 800 };
const WRITE_JPEG = `import sys; from PIL import Image
Image.effect_noise((${IMAGE_SIZE.width}, ${IMAGE_SIZE.height}), 4).save(sys.stdout.buffer, "JPEG")`;

const sendRequest = getAdapter('http');
let sampleJpeg: Buffer | undefined;

/** Returns a JPEG that differs from every other by a comment segment. */
function createJpeg(): Buffer {
  sampleJpeg ??= execFileSync('python', ['-c', WRITE_JPEG]);
  const comment = Buffer.from(randomUUID());
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xfe, 0, comment.length + 2]);
  return Buffer.concat([header, comment, sampleJpeg.subarray(2)]);
}

/** A phone that runs the app's services, and writes the care that it records to a ledger. */
export class Device {
  /** The HTTP status of each failed request, or 0 if it got no answer. */
  readonly failureStatuses: number[] = [];
  readonly session: Session;
  isOffline = false;
  canUpload = true;
  private readonly fileSystem = createBlobFileSystem();

  constructor(
    readonly member: Member,
    private readonly ledger: Ledger,
  ) {
    const httpAdapter: AxiosAdapter = config =>
      this.isOffline || (config.url === '/media' && !this.canUpload)
        ? sendRequest({ ...config, signal: AbortSignal.abort() })
        : sendRequest(config).catch((error: unknown) => {
            // The server has no address data, so it locates nobody.
            if (config.url !== '/geocode') {
              this.failureStatuses.push((isAxiosError(error) && error.response?.status) || 0);
            }
            throw error;
          });
    const overrides = { apiUrl: process.env.API_URL, httpAdapter, openEventStream };
    const platform = createHeadlessPlatform({
      ...overrides,
      ...createMemoryCapture(this.fileSystem),
    });
    this.session = getServices(platform).session;
  }

  get workspace(): Workspace {
    return this.session.getWorkspace();
  }

  /** Signs in and syncs once. */
  async signIn(): Promise<void> {
    const { email, password } = this.member;
    await this.session.start();
    await this.session.signIn({ email, password });
    await this.workspace.engine.syncAll();
  }

  async waitUntilSynced(): Promise<void> {
    const { engine } = this.workspace;
    await waitUntil(`${this.member.email} is synced`, async () => {
      await engine.syncAll();
      return getSyncBannerType(engine.state) === 'synced';
    });
  }

  listChanges(...states: ChangeState[]): Promise<Change[]> {
    return this.workspace.database.read(reader => listChanges(reader, { states }));
  }

  createPatient(): Promise<Patient> {
    return this.workspace.runAction(createPatient, {
      lastName: PATIENT_DATA_MARKER,
      firstName: 'Odette',
      birthDate: '1942-03-09',
      phone: '',
      address: `14 rue ${PATIENT_DATA_MARKER}`,
      accessInfo: '',
    });
  }

  planVisit(patient: Patient, { practitionerId }: Member = this.member): Promise<Visit> {
    return this.workspace.runAction(createAppointment, {
      patientId: patient.id,
      practitionerId,
      date: this.workspace.getToday(),
      time: '10:00',
      durationMin: 15,
      carePlanItemIds: [],
      freeTextCareItems: [PATIENT_DATA_MARKER],
      note: '',
    });
  }

  /** Starts and completes `visit`, with a note and a photo. */
  async giveCare({ id: visitId, patientId }: Visit): Promise<void> {
    const { workspace } = this;
    await workspace.runAction(startVisit, { visitId });
    await workspace.runAction(completeVisit, { visitId });
    this.ledger.completions.push(
      await workspace.database.read(reader => getRecord(reader, 'visit', visitId)),
    );

    const text = `${PATIENT_DATA_MARKER} ${randomUUID()}`;
    this.ledger.notes.push(
      await workspace.runAction(addNote, { patientId, visitId, text, forNextVisit: false }),
    );

    const jpeg = createJpeg();
    const details = { bodySite: 'Left leg', comment: text, image: this.captureImage(jpeg) };
    this.ledger.images.set(await savePhoto(workspace, { patientId, visitId, ...details }), [jpeg]);
  }

  /** Saves a prescription of two pages, and returns its id. */
  async scanDocument({ id: visitId, patientId }: Visit): Promise<string> {
    const jpegs = [createJpeg(), createJpeg()];
    const pages = jpegs.map(jpeg => this.captureImage(jpeg));
    const id = await saveDocument(this.workspace, {
      patientId,
      visitId,
      type: 'prescription',
      pages,
    });
    this.ledger.images.set(id, jpegs);
    return id;
  }

  private captureImage(jpeg: Buffer): ImageFile {
    const uri = this.fileSystem.addTemporaryImage(new Blob([new Uint8Array(jpeg)]));
    return { uri, ...IMAGE_SIZE, byteCount: jpeg.length };
  }
}
