import { useState } from 'react';
import { createId } from '@/domain/common/random';
import { useServices } from './ServicesContext';

/** Returns one id for the life of a form, so that saving twice cannot create two records. */
export function useNewId(): string {
  const { random } = useServices();
  const [id] = useState(() => createId(random));
  return id;
}
