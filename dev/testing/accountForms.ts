import { fireEvent, screen } from '@testing-library/react-native';
import type { Schemas } from '../../src/domain/entities';
import type { Platform } from '../../src/services/platform/platform';
import { HttpError } from '../memoryServer/http';
import { press, renderApp } from './renderApp';
import { createSignedInDevice, type TestDevice } from './testDevice';
import type { TestMember, TestPractice } from './testPractice';

/** Types each text into the field whose label is its key. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function openSettings(
  practice: TestPractice,
  member?: TestMember,
  overrides?: Partial<Platform>,
): Promise<TestDevice> {
  const device = await createSignedInDevice(practice, member, overrides);
  await renderApp(device);
  await press('Settings', 'tab');
  return device;
}

/** Adds a route that answers with `getAnswer()`, and returns the bodies that it receives. */
export function recordRequests(
  practice: TestPractice,
  route: string,
  getAnswer: () => unknown = () => null,
): unknown[] {
  const bodies: unknown[] = [];
  practice.server.addJsonRoute(route, ({ body }) => {
    bodies.push(body);
    return getAnswer();
  });
  return bodies;
}

export function refuseRequests(
  practice: TestPractice,
  route: string,
  status: number,
  errorCode: Schemas['ErrorCode'],
): void {
  practice.server.addRoute(route, () => new HttpError(status, errorCode).toResponse());
}
