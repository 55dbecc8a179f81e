// An instant is an ISO 8601 timestamp or epoch milliseconds. A zone is an IANA time zone name.
import moment from 'moment-timezone';

export function getDateInZone(instant, zone) {
  return moment.tz(instant, zone).format('YYYY-MM-DD');
}

export function getHourInZone(instant, zone) {
  return moment.tz(instant, zone).hour();
}

export function formatTime(instant, zone) {
  return moment.tz(instant, zone).format('HH:mm');
}

export function formatDateTime(instant, zone) {
  return moment.tz(instant, zone).format('D MMM, HH:mm');
}
