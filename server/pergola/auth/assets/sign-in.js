const REQUEST_TIMEOUT_MS = 15_000;
const NETWORK_ERROR_MESSAGE = 'We couldn’t reach Pergola. Check your connection and try again.';
const DEFAULT_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';
const ERROR_MESSAGES = {
  validation_failed: 'Enter a full email address, like you@example.com.',
  mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
  too_many_codes: 'Too many codes were requested. Use the latest one, or try again in 15 minutes.',
  code_incomplete: 'Enter all the digits from the email.',
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Send a new one.',
  too_many_attempts: 'Too many wrong tries for this code. Send a new one.',
  too_many_failures: 'Too many wrong codes. Try again in an hour.',
};

const getElement = (id) => document.getElementById(id);
const emailStep = getElement('email-step');
const codeStep = getElement('code-step');
const doneStep = getElement('done-step');
const emailInput = getElement('email');
const codeInput = getElement('code');

const query = new URLSearchParams(location.search);
const signInParameters = {
  redirect_uri: query.get('redirect_uri'),
  state: query.get('state'),
  code_challenge: query.get('code_challenge'),
};

async function postJson(path, body) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new Error(NETWORK_ERROR_MESSAGE);
  });
  const result = await response.json().catch(() => ({}));
  if (!response.ok) throw new Error(ERROR_MESSAGES[result.code] ?? DEFAULT_ERROR_MESSAGE);
  return result;
}

function setError(input, message) {
  getElement(`${input.id}-error`).textContent = message;
  input.setAttribute('aria-invalid', Boolean(message));
}

function setBusy(form, isBusy) {
  form.setAttribute('aria-busy', isBusy);
  for (const button of form.querySelectorAll('button')) button.disabled = isBusy;
}

/** Runs one action of the form of `input` at a time, and shows its error under `input`. */
async function runAction(input, action) {
  if (input.form.getAttribute('aria-busy') === 'true') return;
  setError(input, '');
  setBusy(input.form, true);
  try {
    await action();
  } catch (error) {
    setError(input, error.message);
    input.focus();
    input.select();
  } finally {
    setBusy(input.form, false);
  }
}

function showStep(visibleStep) {
  for (const step of [emailStep, codeStep, doneStep]) step.hidden = step !== visibleStep;
  visibleStep.querySelector('input')?.focus();
}

function showCodeStep({ email, isResend }) {
  getElement('delivery-note').textContent = isResend ? 'We sent a new code to' : 'We sent a code to';
  getElement('recipient').textContent = email;
  emailInput.value = email;
  codeInput.value = '';
  setError(codeInput, '');
  showStep(codeStep);
}

async function requestCode({ isResend }) {
  const email = emailInput.value;
  const receipt = await postJson('code', { email, ...signInParameters });
  // History state survives the reload that a phone may do while its user is in the mail app.
  history.replaceState({ email, isResend, requestId: receipt.request_id }, '');
  showCodeStep(history.state);
}

async function verifyCode() {
  if (!codeInput.validity.valid) throw new Error(ERROR_MESSAGES.code_incomplete);
  const result = await postJson('verify', { request_id: history.state.requestId, code: codeInput.value });
  // Android's browser may refuse to open an app without a tap, so the page offers a link too.
  getElement('return-link').href = result.redirect_url;
  showStep(doneStep);
  location.replace(result.redirect_url);
}

emailStep.addEventListener('submit', (event) => {
  event.preventDefault();
  runAction(emailInput, () => requestCode({ isResend: false }));
});

codeStep.addEventListener('submit', (event) => {
  event.preventDefault();
  runAction(codeInput, verifyCode);
});

codeInput.addEventListener('input', () => {
  codeInput.value = codeInput.value.replace(/\D/g, '');
  if (codeInput.validity.valid) runAction(codeInput, verifyCode);
});

getElement('resend').addEventListener('click', () => {
  runAction(codeInput, () => requestCode({ isResend: true }));
});

getElement('change-address').addEventListener('click', () => {
  history.replaceState(null, '');
  showStep(emailStep);
});

if (history.state) showCodeStep(history.state);
