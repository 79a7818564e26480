const CHECKLIST_LINES = [
  '1. Wear safety glasses, gloves and safety boots.',
  '2. Chock the wheels and support the vehicle on stands.',
  '3. Isolate the battery before you start.',
  '4. Look up the limits and torque settings in the manual.',
  '5. Record every measurement on the job card.',
  '6. Ask your mentor to check the work before the road test.',
];

/** Returns a one-page PDF. It is ASCII only, so string lengths are byte offsets. */
export function createChecklistPdf(): string {
  const lines = CHECKLIST_LINES.map((line) => `(${line}) '`).join(' ');
  const content = `BT /F1 24 Tf 60 760 Td (Workshop checklist) Tj /F1 14 Tf 32 TL T* ${lines} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
}
