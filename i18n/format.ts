import dayjs from 'dayjs';
import i18next from 'i18next';
import type { Details } from '../domain/inputs';

// dayjs reads a bare `YYYY-MM-DD` as local time, so the day holds in every zone.
export const formatDay = (day: string | number) =>
  dayjs(day).format('D MMM YYYY');

export const formatMonth = (month: string) => dayjs(month).format('MMMM YYYY');

export const formatRound = ({ stage, interviewDate }: Details) =>
  `${i18next.t(`stage.${stage}`)} · ${formatDay(interviewDate)}`;

export const today = () => dayjs().format('YYYY-MM-DD');

export function formatClock(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const formatTheme = (theme: string) =>
  theme.charAt(0).toUpperCase() + theme.slice(1);
