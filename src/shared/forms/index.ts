export * from './getChangedFields';
export * from './textSchemas';
export * from './useSaveForm';
