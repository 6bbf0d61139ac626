export * from './compass';
export * from './deltaT';
export * from './factors';
export * from './forecastHours';
export * from './sun';
export * from './thresholds';
export * from './verdict';
export * from './windows';
