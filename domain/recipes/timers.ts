import { HOUR, MINUTE, SECOND } from '../common/time';

/** A running timer holds the instant it ends, so it stays right while the app sleeps. */
export type Timer = { endsAt: number } | { pausedWith: number };

export function timerFor(minutes: number): Timer {
  return { pausedWith: minutes * MINUTE };
}

export function isRunning(timer: Timer): timer is { endsAt: number } {
  return 'endsAt' in timer;
}

export function timeLeft(timer: Timer, now: number): number {
  return isRunning(timer) ? Math.max(0, timer.endsAt - now) : timer.pausedWith;
}

export function toggleTimer(timer: Timer, now: number): Timer {
  return isRunning(timer)
    ? { pausedWith: timeLeft(timer, now) }
    : { endsAt: now + timer.pausedWith };
}

/** "4:05", or "1:50:00" from an hour up. It reads 0:00 only when the time is over. */
export function formatCountdown(milliseconds: number): string {
  const left = Math.ceil(milliseconds / SECOND) * SECOND;
  const hours = Math.floor(left / HOUR);
  const minutes = Math.floor((left % HOUR) / MINUTE);
  const seconds = twoDigits((left % MINUTE) / SECOND);
  return hours ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');
