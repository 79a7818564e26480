import { addCalendarDays, createTimestamp } from '@/domain/common/time';
import { MAX_REMINDER_COUNT, planReminders } from './planReminders';

const NOW = new Date(createTimestamp('2027-01-08', '09:00'));

it('plans a reminder 60 minutes before the start', () => {
  const [reminder] = planReminders([{ start: createTimestamp('2027-01-08', '10:30') }], NOW);
  expect(reminder.deliverAt).toBe(createTimestamp('2027-01-08', '09:30'));
});

it('plans none for a session that starts within 60 minutes', () => {
  expect(planReminders([{ start: createTimestamp('2027-01-08', '10:00') }], NOW)).toEqual([]);
});

it('keeps the earliest reminders when there are more than MAX_REMINDER_COUNT', () => {
  const sessions = Array.from({ length: 70 }, (_, index) => ({
    start: createTimestamp(addCalendarDays('2027-01-09', index)),
  }));
  const reminders = planReminders([...sessions].reverse(), NOW);
  expect(reminders.map(({ session }) => session)).toEqual(sessions.slice(0, MAX_REMINDER_COUNT));
});
