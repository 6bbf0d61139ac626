export * from './actualMean';
export * from './crop';
export * from './measureCard';
export type { Pixels } from './surveyColours';
