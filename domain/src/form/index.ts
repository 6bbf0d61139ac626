export * from './doseAdvice';
export * from './formSchema';
export * from './formValues';
export * from './nextJobId';
export * from './suggestions';
export * from './tankPlan';
export * from './typedFields';
