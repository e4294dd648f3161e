import { format } from 'node:util';

const messages: string[] = [];

// Throwing from the console method instead would be swallowed by React and by promise handlers.
// A test that expects output replaces the method with `jest.spyOn(...).mockImplementation()`.
beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...args: unknown[]) => {
      messages.push(`console.${method}: ${format(...args)}`);
    };
  }
});

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n\n${output}`);
});
