// Everything that the first screen does not need, each screen under its route's name. It is one
// chunk on the web, because Expo loads whatever two lazy chunks share before the first screen.
export * from './accounts';
export * from './admin';
export * from './chat';
export * from './help';
export * from './jobs';
export * from './seekers';
export * from './staff';
