import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the headless task that JavaScript registered under `taskKey`. */
  startTask(taskKey: string, timeoutMs: number): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('HeadlessTaskAndroid');
