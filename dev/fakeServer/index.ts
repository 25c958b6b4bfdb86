export * from './buildWorkingSet';
export * from './FakeServer';
export * from './FakeWorkshop';
export * from './routes';
