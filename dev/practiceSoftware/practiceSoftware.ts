import type { components } from '../../src/services/api/schema';

type Schemas = components['schemas'];

export interface ExportBundle {
  id: string;
  entry: [{ resource: { resourceType: string; id: string; status: string } }];
}

/** A fake of on-premise practice software, which calls the API with the practice key. */
export class PracticeSoftware {
  constructor(
    private readonly apiUrl: string,
    private readonly key: string,
  ) {}

  async importFile(content: string): Promise<Schemas['ImportReport']> {
    const response = await this.sendRequest('POST', 'imports', content);
    return (await response.json()) as Schemas['ImportReport'];
  }

  /** Returns the due exports, without confirming them. */
  async fetchExports(): Promise<ExportBundle[]> {
    const list = await this.sendRequest('GET', 'exports');
    const bundles: ExportBundle[] = [];
    for (const { exportId } of (await list.json()) as Schemas['DueExport'][]) {
      const response = await this.sendRequest('GET', `exports/${exportId}`);
      if (response.ok) {
        bundles.push((await response.json()) as ExportBundle);
      }
    }
    return bundles;
  }

  async confirmExport({ id }: ExportBundle): Promise<void> {
    await this.sendRequest('POST', `exports/${id}/confirmation`);
  }

  async refuseExport({ id }: ExportBundle): Promise<void> {
    await this.sendRequest('POST', `exports/${id}/failure`);
  }

  /** Accepts 404, which answers for an export that was withdrawn after it was listed. */
  private async sendRequest(method: string, path: string, body?: string): Promise<Response> {
    const headers = { Authorization: `Bearer ${this.key}` };
    const response = await fetch(`${this.apiUrl}/software/${path}`, { method, headers, body });
    if (!response.ok && response.status !== 404) {
      throw new Error(`${method} /software/${path} answered ${response.status}.`);
    }
    return response;
  }
}
