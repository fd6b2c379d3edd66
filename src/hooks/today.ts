import { AppState } from 'react-native';
import { create } from 'zustand';
import { addDays, daysBetween, localDay, type Day } from '@/books/calendar/day';

const useClock = create(() => ({ day: localDay(), correction: 0 }));

/** The phone's local day, or the day the user gave when the phone's clock was wrong. */
export function useToday(): Day {
  return useClock((clock) => clock.day);
}

/** Reads the clock again. */
export function currentDay(): Day {
  const day = addDays(localDay(), useClock.getState().correction);
  if (day !== useClock.getState().day) useClock.setState({ day });
  return day;
}

/** Holds until the app is closed, or until the clock is put right. */
export function correctToday(day: Day): void {
  useClock.setState({ day, correction: daysBetween(localDay(), day) });
}

/** Keeps today true at midnight and whenever the app comes to the front. Gives the function that stops it. */
export function watchToday(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let lastRead = localDay();
  function tick(): void {
    const { correction } = useClock.getState();
    if (
      correction > 0 &&
      daysBetween(lastRead, localDay()) >= correction &&
      localDay() >= useClock.getState().day
    ) {
      useClock.setState({ correction: 0 });
    }
    lastRead = localDay();
    currentDay();
    clearTimeout(timer);
    timer = setTimeout(tick, new Date().setHours(24, 0, 0, 50) - Date.now());
  }
  tick();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
