import { format } from 'date-fns/format';

export function clockTime(time: number): string {
  return format(time, 'HH:mm');
}

export function dayAndTime(time: number): string {
  return `${format(time, 'd MMM')}, ${clockTime(time)}`;
}

export function fullDate(time: number): string {
  return format(time, 'd MMM yyyy');
}

export function dateAndTime(time: number): string {
  return `${fullDate(time)}, ${clockTime(time)}`;
}
