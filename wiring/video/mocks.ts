// jest.mock calls for native modules.
export {};
