import { RootStack } from './routes';

export const alertScreens = <RootStack.Group>{null}</RootStack.Group>;
