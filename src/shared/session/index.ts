export * from './SessionContext';
export * from './types';
