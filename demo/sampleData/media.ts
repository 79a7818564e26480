import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Timestamp } from '@/domain/common/time';
import { setDocument, type Write } from '@/domain/database/writes';
import { getChunkId } from '@/domain/media/chunks';
import { findFileTypeByName } from '@/domain/media/fileTypes';
import type { MediaReference } from '@/domain/media/schemas';
import { getUploadExpiry } from '@/domain/media/uploadLifetime';
import type { User } from '@/domain/people/types';
import { createChecklistPdf } from './pictures/checklistPdf';
import {
  drawAgreement,
  drawCertificate,
  drawIdentityCard,
  drawMedicalCertificate,
} from './pictures/papers';
import {
  drawBattery,
  drawBrakeDisc,
  drawBrakePads,
  drawClutch,
  drawEngine,
  drawRadiator,
} from './pictures/parts';
import { drawGauge, drawMicrometer, drawWrench } from './pictures/tools';
import { createWriteStep, type SampleStep } from './steps';

const SAMPLE_FILES = {
  agreement: ['Learner agreement.svg', drawAgreement],
  battery: ['Battery test.svg', drawBattery],
  brakeDisc: ['Brake disc.svg', drawBrakeDisc],
  brakePads: ['Brake pads.svg', drawBrakePads],
  certificate: ['Certificate.svg', drawCertificate],
  checklist: ['Workshop checklist.pdf', createChecklistPdf],
  clutch: ['Clutch plate.svg', drawClutch],
  engine: ['Diesel engine.svg', drawEngine],
  gauge: ['Pressure gauge.svg', drawGauge],
  identityCard: ['Identity card.svg', drawIdentityCard],
  medicalCertificate: ['Medical certificate.svg', drawMedicalCertificate],
  micrometer: ['Micrometer.svg', drawMicrometer],
  radiator: ['Radiator.svg', drawRadiator],
  wrench: ['Torque wrench.svg', drawWrench],
} satisfies Record<string, [fileName: string, createContent: (holderName: string) => string]>;

export type SampleFileName = keyof typeof SAMPLE_FILES;

interface SampleFile {
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

/** The pictures are SVG, which keeps the bundle small. Users cannot upload that type. */
export function createSampleFile(sampleName: SampleFileName, holderName = ''): SampleFile {
  const [name, createContent] = SAMPLE_FILES[sampleName];
  return {
    name,
    contentType: findFileTypeByName(name)?.contentType ?? 'image/svg+xml',
    bytes: utf8ToBytes(createContent(holderName)),
  };
}

function createUploadWrites(key: string, file: SampleFile, owner: User, at: Timestamp): Write[] {
  const { name, contentType, bytes } = file;
  const { providerId } = owner;
  return [
    setDocument('mediaChunks', { id: getChunkId(key, 0), providerId, bytes }),
    setDocument('mediaUploads', {
      id: key,
      providerId,
      ownerId: owner.id,
      name,
      sizeBytes: bytes.length,
      confirmedOffset: bytes.length,
      content: { contentType, sha256: bytesToHex(sha256(bytes)) },
      purpose: null,
      recordId: null,
      createdAt: at,
      expiresAt: getUploadExpiry(new Date(at)),
    }),
  ];
}

/** Returns a step that gives owner completed uploads, and the `media` input that attaches them. */
export function createSampleUploads(
  at: Timestamp,
  owner: User,
  recordKey: string,
  sampleNames: readonly SampleFileName[],
): { step: SampleStep; media: MediaReference[] } {
  const uploads = sampleNames.map((sampleName, index) => ({
    key: `${recordKey}-file${index}`,
    file: createSampleFile(sampleName, owner.fullName),
  }));
  const writes = uploads.flatMap(({ key, file }) => createUploadWrites(key, file, owner, at));
  return {
    step: createWriteStep(at, writes),
    media: uploads.map(({ key }) => ({ key, thumbnailKey: null })),
  };
}
