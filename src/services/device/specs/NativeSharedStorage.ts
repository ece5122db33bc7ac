import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Each setter stores a JSON document, or removes it for `null`, and then reloads the widgets. */
export interface Spec extends TurboModule {
  setActiveServer(json: string | null): Promise<void>;
  setWidgetSnapshot(json: string | null): Promise<void>;
  /** The iOS app group, which is also the keychain access group. Android returns `null`. */
  getAppGroup(): string | null;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SharedStorage');
