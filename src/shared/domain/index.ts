export * from './filters';
export * from './jobActions';
export * from './productId';
export * from './roles';
export * from './staffDirectory';
export * from './status';
export * from './workload';
export * from './workshopDate';
