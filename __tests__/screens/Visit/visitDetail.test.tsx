import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pickDateTime, press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function openVisit(dayLabel?: RegExp) {
  const device = await createOfflineDevice(practice);
  await renderApp(device);
  if (dayLabel) {
    await press(dayLabel);
  }
  await press(/Odette Marchand/);
  await screen.findByRole('button', { name: 'More actions' });
  return device;
}

async function chooseMenuAction(name: string) {
  await press('More actions');
  await press(name);
}

test('the comment imported from the practice software is shown', async () => {
  practice.addVisit({ comment: 'The neighbour has the key.' });
  await openVisit();

  expect(screen.getByText('The neighbour has the key.')).toBeOnTheScreen();
});

describe('contact', () => {
  test('the phone button dials the patient', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    practice.addVisit();
    await openVisit();

    await press('Call Odette Marchand');

    expect(openUrl).toHaveBeenCalledWith('tel:+33261910001');
  });

  test.each([
    ['ios', 'maps://?daddr=14%20rue%20des%20Lilas%2C%2044000%20Nantes'],
    ['android', 'geo:0,0?q=14%20rue%20des%20Lilas%2C%2044000%20Nantes'],
  ] as const)('Navigate opens the maps app on %s', async (os, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    practice.addVisit();
    await openVisit();
    jest.replaceProperty(Platform, 'OS', os);

    await press('Navigate');

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('a device that cannot call says so', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
    practice.addVisit();
    await openVisit();

    await press('Call Odette Marchand');

    expect(await screen.findByText('This device cannot make calls.')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('a completed visit leads to the next one of the round', async () => {
    practice.addVisit({ status: 'inProgress' });
    practice.addVisit({ patientId: practice.addPatient({ firstName: 'Henri' }).id, time: '09:00' });
    await openVisit();

    await press('Complete visit');
    await press('Next visit');

    expect(await screen.findByRole('heading', { name: 'Henri Marchand' })).toBeOnTheScreen();
  });

  test('the last morning visit does not lead to the evening round', async () => {
    practice.addVisit({ status: 'inProgress' });
    practice.addVisit({ time: '18:00' });
    await openVisit();

    await press('Complete visit');

    await screen.findByRole('button', { name: 'Reopen visit', disabled: false });
    expect(screen.queryByRole('button', { name: 'Next visit' })).not.toBeOnTheScreen();
  });

  test('a visit started by mistake returns to planned', async () => {
    practice.addVisit({ status: 'inProgress' });
    await openVisit();

    await chooseMenuAction('Mark as not started');

    expect(await screen.findByRole('button', { name: 'Start visit' })).toBeOnTheScreen();
  });

  test('a visit completed today can be reopened', async () => {
    const visit = practice.addVisit({ status: 'done', completedAt: '2027-01-12T06:30:00.000Z' });
    const device = await openVisit();

    await press('Reopen visit');

    expect(await device.find('visit', visit.id)).toMatchObject({ status: 'inProgress' });
  });

  test('a visit completed yesterday cannot be reopened', async () => {
    practice.addVisit({
      date: '2027-01-11',
      status: 'done',
      completedAt: '2027-01-11T07:30:00.000Z',
    });
    await openVisit(/^Monday 11 January 2027/);

    expect(screen.queryByRole('button', { name: 'Reopen visit' })).toBeNull();
  });

  test('a missed visit is recorded late with its real time', async () => {
    const visit = practice.addVisit({ date: '2027-01-11', status: 'missed' });
    const device = await openVisit(/^Monday 11 January 2027/);

    await press('Record as done');
    await pickDateTime('Care ended at', '09:40');
    await press('Save');

    expect(await screen.findByText('Late entry')).toBeOnTheScreen();
    expect(await device.find('visit', visit.id)).toMatchObject({
      completedAt: '2027-01-11T08:40:00.000Z',
    });
  });

  test('cancelling writes the reason as a note', async () => {
    practice.addVisit();
    await openVisit();

    await chooseMenuAction('Cancel visit');
    await press('Patient absent', 'radio');
    await press('Cancel visit');

    expect(await screen.findByText('Visit cancelled: Patient absent')).toBeOnTheScreen();
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('cancelling for another reason needs that reason', async () => {
    practice.addVisit();
    await openVisit();

    await chooseMenuAction('Cancel visit');
    await press('Other', 'radio');

    expect(screen.getByRole('button', { name: 'Cancel visit' })).toBeDisabled();
  });
});

describe('schedule', () => {
  test('a time before 05:00 is refused beside the field', async () => {
    const visit = practice.addVisit();
    const device = await openVisit();

    await chooseMenuAction('Change time');
    await pickDateTime('Time', '03:30');
    await press('Save');

    expect(screen.getByText('Choose a time between 05:00 and 23:00.')).toBeOnTheScreen();
    expect(await device.find('visit', visit.id)).toMatchObject({ time: '08:15' });
  });

  test('an overlap warns and does not block', async () => {
    const visit = practice.addVisit();
    const patient = practice.addPatient({ firstName: 'Marcel', lastName: 'Roux' });
    practice.addVisit({ patientId: patient.id, time: '09:15', durationMin: 30 });
    const device = await openVisit();

    await chooseMenuAction('Change time');
    await pickDateTime('Time', '09:20');
    await screen.findByText('Overlaps Marcel Roux, 09:15 to 09:45.');
    await press('Save');

    expect(await device.find('visit', visit.id)).toMatchObject({ time: '09:20' });
  });

  test('a nurse gives her own visit to a colleague', async () => {
    const visit = practice.addVisit();
    const device = await openVisit();

    await chooseMenuAction('Change practitioner');
    await press('Karim Diallo', 'radio');
    await press('Assign visit');

    expect(await device.find('visit', visit.id)).toMatchObject({
      practitionerId: practice.colleague.id,
    });
  });

  test('a colleague’s visit cannot be reassigned without the planning right', async () => {
    practice.addVisit();
    await openVisit();
    await chooseMenuAction('Change practitioner');
    await press('Karim Diallo', 'radio');
    await press('Assign visit');
    await screen.findByText(/with Karim/);

    await press('More actions');

    const action = screen.getByRole('button', { name: /Change practitioner/ });
    expect(action).toBeDisabled();
    expect(action).not.toHaveStyle({ opacity: 0.45 });
    expect(within(action).getByText('Planning right required')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  async function typeNote(text: string) {
    await press(/Add note/);
    fireEvent.changeText(screen.getByLabelText('Note'), text);
  }

  test('only the last five notes are listed', async () => {
    practice.addVisit();
    for (const day of [1, 2, 3, 4, 5, 6]) {
      practice.addNote({ text: `Day ${day}`, createdAt: `2027-01-0${day}T08:00:00.000Z` });
    }
    await openVisit();

    const texts = screen.getAllByText(/^Day \d$/).map(element => element.props.children);
    expect(texts).toEqual(['Day 6', 'Day 5', 'Day 4', 'Day 3', 'Day 2']);
  });

  test('a note for the next visit is highlighted with its author and time', async () => {
    practice.addVisit();
    practice.addNote({ forNextVisit: true });
    await openVisit();

    expect(screen.getByText('For this visit · Karim, yesterday 19:20')).toBeOnTheScreen();
  });

  test('a note over 2,000 characters is refused and kept in the field', async () => {
    const text = 'a'.repeat(2001);
    practice.addVisit();
    await openVisit();

    await typeNote(text);
    await press('Save note');

    expect(await screen.findByText('This text is too long. Shorten it.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(text);
  });

  test('a note that cannot be stored is kept in the field, with the cause', async () => {
    practice.addVisit();
    const device = await openVisit();
    await typeNote('Wound is clean.');
    jest.spyOn(device.workspace, 'runAction').mockRejectedValue({ code: 'storage_full' });

    await press('Save note');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wound is clean.');
  });

  test('closing the sheet asks before discarding a typed note', async () => {
    practice.addVisit();
    await openVisit();
    await typeNote('Wound is clean.');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wound is clean.');
  });

  test('the author deletes her note after confirming', async () => {
    practice.addVisit();
    practice.addNote({ text: 'Wrong patient.', authorId: practice.nurse.id });
    await openVisit();

    await press('Delete note');
    await press('Delete');

    await waitFor(() => expect(screen.queryByText('Wrong patient.')).not.toBeOnTheScreen());
  });

  test('an exported note cannot be deleted', async () => {
    practice.addVisit();
    practice.addNote({ authorId: practice.nurse.id, exportState: 'exported' });
    await openVisit();

    expect(screen.getByRole('button', { name: 'Delete note' })).toBeDisabled();
  });

  test('a colleague’s note has no delete button', async () => {
    practice.addVisit();
    practice.addNote();
    await openVisit();

    expect(screen.queryByRole('button', { name: 'Delete note' })).toBeNull();
  });
});
