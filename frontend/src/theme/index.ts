export * from './themes';
export * from './tokens';
export * from './use-theme';
