:root {
  --brand: #f36031;
  --action: #c2410c;
  --action-tint: #fde6dc;
  --page-background: #f9fafb;
  --surface: #fff;
  --input-border: #9ca3af;
  --text: #111827;
  --muted-text: #6b7280;
  --error: #991b1b;
  --error-background: #fee2e2;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  padding-bottom: 24px;
  background: var(--page-background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    -apple-system,
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 28px 16px 72px;
  background: var(--brand);
  color: var(--surface);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

main {
  width: min(100% - 32px, 400px);
  margin: -44px auto 0;
  padding: 24px 20px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 12px rgb(17 24 39 / 8%);
}

h1 {
  margin: 0;
  font-size: 1.375rem;
  letter-spacing: -0.02em;
}
p {
  margin: 6px 0 0;
  color: var(--muted-text);
  font-size: 0.9375rem;
}
strong {
  color: var(--text);
  font-weight: 600;
  overflow-wrap: anywhere;
}
label {
  display: block;
  margin: 20px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  color: inherit;
  font: inherit;
}

input:focus {
  border-color: var(--action);
  outline: 3px solid var(--action-tint);
}
input[aria-invalid='true'] {
  border-color: var(--error);
}

#code {
  min-height: 58px;
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.35em;
  text-align: center;
  text-indent: 0.35em;
}

::selection {
  background: var(--action-tint);
}

#code::placeholder {
  color: var(--input-border);
}

.error:not(:empty) {
  margin-top: 10px;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--error-background);
  color: var(--error);
  font-size: 0.875rem;
}

button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--action);
  cursor: pointer;
  font: inherit;
  font-size: 0.875rem;
  font-weight: 600;
}

.primary {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 50px;
  margin-top: 16px;
  border-radius: 10px;
  background: var(--action);
  color: var(--surface);
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}

button:active,
.primary:active,
button:disabled {
  opacity: 0.65;
}

.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  margin: 8px 0 -12px;
}
