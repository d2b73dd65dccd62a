export * from './billing';
export * from './exchanges';
export * from './moves';
export * from './wallet';
