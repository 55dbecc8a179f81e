{% extends "pages/base.html" %}
{% block head %}
<script type="module" src="assets/sign-in.js"></script>
{% endblock %}
{% block content %}
<form id="email-step" novalidate>
  <h1>Sign in</h1>
  <p>We’ll email you a one-time code. New to Pergola? This creates your account.</p>
  <label for="email">Email address</label>
  <input id="email" type="email" autocomplete="email" autocapitalize="none" spellcheck="false"
         enterkeyhint="send" placeholder="you@example.com" aria-describedby="email-error" required autofocus>
  <p id="email-error" class="error" role="alert"></p>
  <button class="primary">Send code</button>
</form>

<form id="code-step" novalidate hidden>
  <h1>Check your email</h1>
  <p aria-live="polite"><span id="delivery-note"></span> <strong id="recipient"></strong></p>
  <label for="code">{{ code_length }}-digit code</label>
  <input id="code" inputmode="numeric" autocomplete="one-time-code" enterkeyhint="go"
         pattern="[0-9]{{ '{%d}' % code_length }}" placeholder="{{ '•' * code_length }}" aria-describedby="code-error" required>
  <p id="code-error" class="error" role="alert"></p>
  <button class="primary">Sign in</button>
  <div class="links">
    <button id="resend" type="button">Send a new code</button>
    <button id="change-address" type="button">Change address</button>
  </div>
</form>

<section id="done-step" hidden>
  <h1>You’re signed in</h1>
  <p>Taking you back to Pergola.</p>
  <a id="return-link" class="primary">Open Pergola</a>
</section>

<noscript><p class="error">Turn on JavaScript in your browser to sign in.</p></noscript>
{% endblock %}
