export * from './field-groups';
export * from './fields';
export * from './plan-edit';
export * from './plan-restore';
export * from './plan-undo';
export * from './subject';
export * from './versions';
