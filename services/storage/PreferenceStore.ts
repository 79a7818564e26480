import { Observable } from '@/services/common/Observable';
import type { KeyValueStorage } from './KeyValueStorage';
import { StorageNamespace } from './StorageNamespace';

/** A persisted object of choices, with a default for each choice that is not stored. */
export class PreferenceStore<Preferences extends object> extends Observable<Preferences> {
  private readonly namespace: StorageNamespace<Preferences>;

  constructor(
    storage: KeyValueStorage,
    private readonly key: string,
    defaults: Preferences,
  ) {
    super(defaults);
    this.namespace = new StorageNamespace(storage, 'preferences/');
  }

  async load(): Promise<void> {
    const storedPreferences = await this.namespace.readValue(this.key);
    this.setValue({ ...this.getValue(), ...storedPreferences });
  }

  update(changes: Partial<Preferences>): Promise<void> {
    this.setValue({ ...this.getValue(), ...changes });
    return this.namespace.writeValue(this.key, this.getValue());
  }
}
