export * from './ApiError';
export * from './createApiClient';
export * from './generated';
export * from './ServerSocket';
export * from './workingSet';
