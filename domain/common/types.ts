export type JsonValue =
  string | number | boolean | null | JsonValue[] | { [key: string]: JsonValue };

/** Fields of every stored document. An absent value is stored as null, never as undefined. */
export interface ProviderDocument {
  id: string;
  providerId: string;
}

/** Fields of every document that records one learner's training. */
export interface TrainingRecord extends ProviderDocument {
  enrolmentId: string;
  learnerId: string;
  learnerName: string;
}

export interface PersonReference {
  id: string;
  fullName: string;
}

export type Unsubscribe = () => void;
