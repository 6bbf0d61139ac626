export * from './cardEvidence';
export * from './stainModel';
