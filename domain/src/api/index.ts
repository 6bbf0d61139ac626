export * from './auth';
export * from './errors';
export * from './images';
export * from './limits';
export * from './sync';
export * from './weather';
