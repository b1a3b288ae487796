import { format } from "node:util";

let messages: string[] = [];

// Messages are collected, not thrown, because React and promise handlers would swallow the error.
for (const level of ["error", "warn"] as const) {
  console[level] = (...parameters) => messages.push(`console.${level}: ${format(...parameters)}`);
}

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join("\n\n")}`);
  }
});
