export * from './format';
export * from './least';
export * from './parseDecimal';
export * from './round';
