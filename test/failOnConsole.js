const { format } = require('node:util');

// Messages are collected rather than thrown, because React catches errors thrown during a render.
// A test that expects a message replaces the method with jest.spyOn(console, ...).mockImplementation().
let messages = [];

beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn']) {
    console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
