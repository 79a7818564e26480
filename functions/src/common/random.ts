import { randomBytes } from 'node:crypto';
import type { RandomSource } from '@/domain/common/random';

export const random: RandomSource = { getBytes: (byteCount) => randomBytes(byteCount) };
