import { isDocument } from '../../src/domain/media';
import { HttpError, type MemoryRequest } from './http';
import type { MemoryServer } from './memoryServer';

/** The media routes. Every variant of a page has the bytes of its original. */
export class MediaStore {
  /** Keyed by `<entityId>/<pageNumber>`. */
  readonly pages = new Map<string, Blob>();

  constructor(private readonly server: MemoryServer) {
    server.addJsonRoute('POST /media', request => this.uploadPage(request));
  }

  storePage(entityId: string, pageNumber: number, content: Blob): void {
    this.pages.set(`${entityId}/${pageNumber}`, content);
    for (const suffix of ['', '/scor', '/thumbnail']) {
      this.server.addRoute(`GET /media/${entityId}/pages/${pageNumber}${suffix}`, request => {
        this.server.authorize(request.accessToken);
        return { status: 200, body: content };
      });
    }
  }

  private uploadPage({ accessToken, body }: MemoryRequest): unknown {
    const { records } = this.server;
    this.server.authorize(accessToken, 'pushOnly');
    const form = body as { get(name: string): unknown };
    const id = String(form.get('entityId'));
    const record = records.find('document', id) ?? records.find('medicalPhoto', id);
    if (!record) {
      throw records.has(id)
        ? new HttpError(409, 'record_deleted')
        : new HttpError(424, 'missing_reference');
    }
    this.storePage(id, Number(form.get('pageNumber')), form.get('file') as Blob);
    const storedPageCount = [...this.pages.keys()].filter(key => key.startsWith(id)).length;
    const isComplete = storedPageCount === (isDocument(record) ? record.pages : 1);
    if (!isComplete || record.uploadState !== 'local') {
      return { id, state: record.uploadState };
    }
    const entity = isDocument(record) ? 'document' : 'medicalPhoto';
    return { id, state: records.update(entity, id, { uploadState: 'uploaded' }).uploadState };
  }
}
