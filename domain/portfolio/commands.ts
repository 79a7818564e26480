import { assessEvidence } from './assessEvidence';
import { submitEvidence } from './submitEvidence';

export const portfolioCommands = { assessEvidence, submitEvidence };
