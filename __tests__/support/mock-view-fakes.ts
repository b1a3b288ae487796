// These fakes import React Native, which the node project does not load.
jest.mock("@/dev/fakes/date-picker", () => ({}));
jest.mock("@/dev/fakes/map", () => ({}));
