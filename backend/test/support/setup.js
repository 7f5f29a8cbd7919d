// Most suites start a real server, which takes a while on a busy machine.
jest.setTimeout(120_000);
