const moment = require('moment-timezone');

// At any instant, one of these is between the two hours below.
const CANDIDATE_TIMEZONES = ['Europe/Lisbon', 'Asia/Tokyo'];
const FIRST_DAYTIME_HOUR = 6;
const LAST_DAYTIME_HOUR = 21;

/** A zone in which no test meets midnight, or the early hours when a new booking offers last night. */
function getDaytimeTimezone() {
  return CANDIDATE_TIMEZONES.find((timezone) => {
    const hour = moment.tz(timezone).hour();
    return hour >= FIRST_DAYTIME_HOUR && hour <= LAST_DAYTIME_HOUR;
  });
}

/** A zone whose date differs from `date`. The two candidates are 25 hours apart, so one always does. */
function getTimezoneOnOtherDate(date) {
  return ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].find(
    (timezone) => moment.tz(timezone).format('YYYY-MM-DD') !== date,
  );
}

module.exports = { getDaytimeTimezone, getTimezoneOnOtherDate };
