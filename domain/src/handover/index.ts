export * from './recordFacts';
export * from './recordsCsv';
