export * from './derived';
export * from './history';
export * from './plan';
export * from './promises';
export * from './records';
