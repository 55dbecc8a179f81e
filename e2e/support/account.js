const { createHash, randomUUID } = require('node:crypto');
const moment = require('moment-timezone');

const { API_URL, PREVIEW_URL } = require('./addresses');
const { getDaytimeTimezone } = require('./timezones');

const SIGN_IN_CODE = '123456';

async function sendRequest(method, path, body, headers) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

async function requestTokens(email) {
  const codeVerifier = randomUUID() + randomUUID();
  const { request_id } = await sendRequest('POST', '/auth/code', {
    email,
    redirect_uri: `${PREVIEW_URL}/auth.html`,
    state: randomUUID(),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  const { redirect_url } = await sendRequest('POST', '/auth/verify', { request_id, code: SIGN_IN_CODE });
  const code = new URL(redirect_url).searchParams.get('code');
  return sendRequest('POST', '/auth/token', { code, code_verifier: codeVerifier });
}

function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** A signed-in user who seeds and reads data through the API, in `this.organisation`. */
class Account {
  /** Signs in, by default as a new user, and opens the user's first organisation if there is one. */
  static async signIn(email = createEmail()) {
    const account = Object.assign(new Account(), { email, tokens: await requestTokens(email) });
    const [membership] = (await account.request('GET', '/me')).memberships;
    return Object.assign(account, { organisation: membership?.org, memberId: membership?.id });
  }

  request(method, path, body) {
    return sendRequest(method, path, body, {
      Authorization: `Bearer ${this.tokens.access_token}`,
      ...(this.organisation && { 'X-Org-Id': this.organisation.id }),
    });
  }

  /** The organisation's date `dayOffset` days from today, as YYYY-MM-DD. */
  getDate(dayOffset = 0) {
    const date = new Date(this.organisation.today);
    date.setUTCDate(date.getUTCDate() + dayOffset);
    return date.toISOString().slice(0, 10);
  }

  /** The instant at which the organisation's clock shows `time` (HH:mm) today. */
  getInstant(time) {
    return moment.tz(`${this.getDate()} ${time}`, this.organisation.timezone).toDate();
  }

  async addOrganisation(values) {
    const defaults = { name: 'Costa Stays', currency: 'EUR', timezone: getDaytimeTimezone() };
    this.organisation = await this.request('POST', '/orgs', { ...defaults, ...values });
    return this.organisation;
  }

  /** Resolves with the property, whose `units` follow the order of `unitNames`. */
  async addProperty({ unitNames = ['Garden', 'Terrace'], maxGuests = 4, ...values } = {}) {
    const defaults = { name: 'Casa do Farol', locality: 'Lagos' };
    const property = await this.request('POST', '/properties', { ...defaults, ...values });
    const units = [];
    for (const name of unitNames) {
      units.push(
        await this.request('POST', '/units', { property_id: property.id, name, max_guests: maxGuests }),
      );
    }
    return { ...property, units };
  }

  /** By default a confirmed stay of three nights from today, for 900. */
  addBooking(unit, values) {
    return this.request('POST', '/bookings', {
      property_id: unit.property_id,
      unit_id: unit.id,
      guest_name: 'Amelia Hart',
      guest_phone: '+447400123456',
      adults: 2,
      children: 0,
      check_in: this.getDate(0),
      check_out: this.getDate(3),
      room_revenue: '900',
      channel: 'direct',
      status: 'confirmed',
      ...values,
    });
  }

  transitionBooking(booking, toStatus, values) {
    return this.request('POST', `/bookings/${booking.id}/transition`, { to_status: toStatus, ...values });
  }

  /** By default blocks the whole property tonight. Resolves with the created blocks. */
  async addBlocks(property, values) {
    const { items } = await this.request('POST', '/blocks', {
      property_id: property.id,
      unit_ids: null,
      start_date: this.getDate(0),
      end_date: this.getDate(1),
      reason: 'maintenance',
      ...values,
    });
    return items;
  }

  /** Invites a new user, and resolves with that user's signed-in account. */
  async addMember({ role = 'staff', properties = [] } = {}) {
    const email = createEmail();
    await this.request('POST', '/members', { email, role, property_ids: properties.map(({ id }) => id) });
    return Account.signIn(email);
  }
}

module.exports = { Account, SIGN_IN_CODE, createEmail };
