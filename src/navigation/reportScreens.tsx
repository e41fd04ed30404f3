import { RootStack } from './routes';

export const reportScreens = <RootStack.Group>{null}</RootStack.Group>;
