export * from './budget-record';
export * from './figures';
export * from './plan';
export * from './report';
export * from './review';
export * from './worth';
