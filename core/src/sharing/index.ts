export * from '../entities/shared-costs';
export * from './friends';
export * from './ratio';
export * from './reckoning';
export * from './settlements';
export * from './spender';
