import dayjs from 'dayjs';

/** `18 Dec 2026`, in the device's time zone. */
export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}
