import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { User } from '@/domain/people/types';
import { firestore } from '../common/firebase';
import { getCurrentState, type CodeState } from './codeState';

export function getCodeStateReference(user: User): DocumentReference {
  return firestore.collection('signInCodes').doc(user.id);
}

export async function readCodeState(transaction: Transaction, user: User): Promise<CodeState> {
  const snapshot = await transaction.get(getCodeStateReference(user));
  return getCurrentState(user, snapshot.data() as CodeState | undefined);
}
